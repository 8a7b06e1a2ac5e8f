import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestDeletion, withdrawDeletionRequest } from '@/api/deletionRequests';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { askFirst } from '@/components/ui/Confirmations';
import { Row } from '@/components/ui/Stack';
import { toast } from '@/components/ui/Toasts';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useMe';
import { formatMoment } from '@/i18n/dates';
import { signOut } from '@/stores/session/session';
import { WithdrawButton } from '../profile/WithdrawButton';

export function DeletionCard({ isMember }: { isMember: boolean }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const who = isMember ? 'member' : 'applicant';
  const request = useAction(async () => {
    const agreed = await askFirst({
      title: t('settings.deletionTitle'),
      message: t(`settings.${who}Deletion`),
      action: t(`settings.${who}DeletionAction`),
    });
    if (!agreed) return;
    const { status } = await requestDeletion(isMember);
    // An applicant may have been approved meanwhile.
    if (status === 'open') return isMember || me.refetch();
    await signOut();
    toast(t('settings.erased'));
  });
  const open = me.data?.deletionRequest;

  return (
    <Card title={t('settings.yourData')}>
      {open ? (
        <Banner
          message={t('settings.deletionOpen', {
            date: formatMoment(open.createdAt, { day: 'numeric', month: 'long', year: 'numeric' }),
          })}
        >
          <WithdrawButton request="deletionRequest" withdraw={withdrawDeletionRequest} />
        </Banner>
      ) : (
        <Row>
          <Button
            kind="danger"
            icon="trash-2"
            label={t('settings.requestDeletion')}
            isBusy={request.isBusy}
            onPress={request.run}
          />
        </Row>
      )}
    </Card>
  );
}
