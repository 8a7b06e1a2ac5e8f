import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { askFirst } from '@/components/ui/Confirmations';
import { askBeforeClosing } from '@/platform/appWindow';

/** Asks before typed text is lost. Leaving while the form is being submitted is taken as a save. */
export function useLeaveGuard(form: { isDirty: boolean; isSubmitting: boolean }): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuarded = form.isDirty && !form.isSubmitting;
  useEffect(() => (isGuarded ? askBeforeClosing() : undefined), [isGuarded]);
  usePreventRemove(isGuarded, ({ data }) => {
    void askFirst({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      action: t('common.discard'),
    }).then((agreed) => {
      if (agreed) navigation.dispatch(data.action);
    });
  });
}
