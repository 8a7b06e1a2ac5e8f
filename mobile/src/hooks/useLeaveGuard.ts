import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { askFirst } from '@/components/Confirmations';

/** Asks before typed text is lost. Leaving while the form is being submitted is taken as a save. */
export function useLeaveGuard(form: { isDirty: boolean; isSubmitting: boolean }): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(form.isDirty && !form.isSubmitting, ({ data }) => {
    void askFirst({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      action: t('common.discard'),
    }).then((agreed) => {
      if (agreed) navigation.dispatch(data.action);
    });
  });
}
