import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { askFirst, withdrawQuestion } from '@/components/ui/Confirmations';
import { askBeforeClosing } from '@/platform/appWindow';

/** Asks before typed text is lost. Leaving while the form is being submitted is taken as a save. */
export function useLeaveGuard(form: { isDirty: boolean; isSubmitting: boolean }): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuarded = form.isDirty && !form.isSubmitting;
  const isAsking = useRef(false);
  useEffect(() => (isGuarded ? askBeforeClosing() : undefined), [isGuarded]);
  usePreventRemove(isGuarded, ({ data }) => {
    if (isAsking.current) return withdrawQuestion();
    isAsking.current = true;
    void askFirst({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      action: t('common.discard'),
      isAboutLeaving: true,
    }).then((agreed) => {
      isAsking.current = false;
      if (agreed) navigation.dispatch(data.action);
    });
  });
}
