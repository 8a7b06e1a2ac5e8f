import { useTranslation } from 'react-i18next';
import { invite } from '@/api/accounts';
import { askFirst } from '@/components/ui/Confirmations';
import { toast } from '@/components/ui/Toasts';
import { useAction } from '@/hooks/useAction';

/** Asks the given question, invites, and says how many that was. */
export function useInvite(): ReturnType<typeof useAction<[personIds: string[], question: string]>> {
  const { t } = useTranslation();
  return useAction(async (personIds: string[], question: string) => {
    const agreed = await askFirst({
      title: question,
      message: t('invitations.meaning'),
      action: t('invitations.invite'),
      isHarmless: true,
    });
    if (agreed) toast(t('invitations.done', { count: await invite(personIds) }));
  });
}
