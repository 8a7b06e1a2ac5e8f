import { fullName } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useCopy } from '@/hooks/useCopy';
import { useQueued } from '@/hooks/useQueued';
import { findById } from '@/stores/copy/lookups';
import { discardWrite } from '@/stores/queue/queue';

/** They are told of here, since the toggle that made one may be gone along with its person. */
export function RefusedFollows(): ReactElement {
  const { t } = useTranslation();
  const people = useCopy((copy) => copy.people);
  const dismiss = useAction(discardWrite);
  return (
    <>
      {useQueued('follow').map((entry) => {
        if (!entry.refusal) return null;
        const person = findById(people, entry.write.personId);
        const name = person ? fullName(person) : t('queue.someone');
        return (
          <Banner
            key={entry.idempotencyKey}
            mood="danger"
            message={t('queue.followNotSent', { name, reason: entry.refusal.message })}
          >
            <Button kind="secondary" label={t('common.close')} onPress={() => dismiss.run(entry)} />
          </Banner>
        );
      })}
    </>
  );
}
