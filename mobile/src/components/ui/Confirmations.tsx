import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { whenSignedOut } from '@/stores/session/signOutTasks';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Row } from './Stack';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  action: string;
  isHarmless?: boolean;
}

const useQuestion = create<{ open: (Question & { resolve: (agreed: boolean) => void }) | null }>(
  () => ({ open: null }),
);

function answer(agreed: boolean): void {
  useQuestion.getState().open?.resolve(agreed);
  useQuestion.setState({ open: null });
}

whenSignedOut(() => answer(false));

/** Whether the user agrees. `Alert.alert` does nothing on the web. */
export function askFirst(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useQuestion.setState({ open: { ...question, resolve } }));
}

export function Confirmations(): ReactElement | null {
  const { t } = useTranslation();
  const { open } = useQuestion();
  return (
    open && (
      <Dialog title={open.title} onClose={() => answer(false)}>
        <Text>{open.message}</Text>
        <Row wrap>
          <Button
            kind={open.isHarmless ? 'primary' : 'danger'}
            label={open.action}
            onPress={() => answer(true)}
          />
          <Button kind="secondary" label={t('common.cancel')} onPress={() => answer(false)} />
        </Row>
      </Dialog>
    )
  );
}
