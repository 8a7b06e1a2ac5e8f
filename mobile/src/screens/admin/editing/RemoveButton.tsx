import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui/Button';
import { askFirst } from '@/components/ui/Confirmations';
import { toast } from '@/components/ui/Toasts';
import { useAction } from '@/hooks/useAction';

interface RemoveButtonProps {
  label: string;
  question: string;
  consequence: string;
  /** In a row, where the label is for screen readers only. */
  isIcon?: boolean;
  /** In place of "Remove" and "Removed". */
  labels?: { agree: string; done: string };
  remove: () => Promise<unknown>;
}

/** Every removal in the editors goes through this, so each one asks first. */
export function RemoveButton({
  label,
  question,
  consequence,
  isIcon,
  labels,
  remove,
}: RemoveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { agree, done } = labels ?? { agree: t('editors.remove'), done: t('editors.removed') };
  const { run, isBusy } = useAction(async () => {
    if (!(await askFirst({ title: question, message: consequence, action: agree }))) return;
    await remove();
    toast(done);
  });
  return isIcon ? (
    <IconButton icon="trash-2" tone="danger" label={label} aria-busy={isBusy} onPress={run} />
  ) : (
    <Button kind="danger" icon="trash-2" label={label} isBusy={isBusy} onPress={run} />
  );
}
