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
  /** It may be asked while the browser is undoing a Back, so whoever asks also hears the next one. */
  isAboutLeaving?: boolean;
}

const useQuestion = create<{ open: (Question & { resolve: (agreed: boolean) => void }) | null }>(
  () => ({ open: null }),
);

function answer(agreed: boolean): void {
  useQuestion.getState().open?.resolve(agreed);
  useQuestion.setState({ open: null });
}

/** Closes the open question, if there is one, as a no. */
export function withdrawQuestion(): void {
  answer(false);
}

whenSignedOut(withdrawQuestion);

/** Whether the user agrees. `Alert.alert` does nothing on the web. */
export function askFirst(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((resolve) => useQuestion.setState({ open: { ...question, resolve } }));
}

export function Confirmations(): ReactElement | null {
  const { t } = useTranslation();
  const { open } = useQuestion();
  return (
    open && (
      <Dialog title={open.title} onClose={withdrawQuestion} passesBackOn={open.isAboutLeaving}>
        <Text>{open.message}</Text>
        <Row wrap>
          <Button
            kind={open.isHarmless ? 'primary' : 'danger'}
            label={open.action}
            onPress={() => answer(true)}
          />
          <Button kind="secondary" label={t('common.cancel')} onPress={withdrawQuestion} />
        </Row>
      </Dialog>
    )
  );
}
