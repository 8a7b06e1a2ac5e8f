import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { takeBackWrite } from '@/stores/queue/queue';
import type { QueueEntry } from '@/stores/queue/queueStorage';
import { Button } from '@/components/ui/Button';
import { askFirst } from '@/components/ui/Confirmations';

/** Takes something that was typed but not sent out of the queue, after asking. */
export function DiscardWrite({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation();
  const action = t('queue.discard');
  const discard = useAction(async () => {
    const message = t(
      entry.write.kind === 'application' ? 'queue.discardApplication' : 'queue.discardRequest',
    );
    const question = { title: t('queue.discardTitle'), message, action };
    if (await askFirst(question)) await takeBackWrite(entry);
  });
  return <Button kind="danger" label={action} onPress={discard.run} />;
}
