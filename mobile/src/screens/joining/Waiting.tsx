import type { Application, Me, NewApplication } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '@/api/ApiError';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DiscardWrite } from '@/components/directory/DiscardWrite';
import { Fact } from '@/components/ui/Fact';
import { toast } from '@/components/ui/Toasts';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useMe';
import { useWaitingReason, type Queued } from '@/hooks/useQueued';
import { formatMoment } from '@/i18n/dates';
import { sendQueue } from '@/stores/queue/queue';

function Applied({ name, phone, message }: Omit<NewApplication, 'joinCode'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Fact label={t('joining.name')} value={name} />
      <Fact label={t('common.field.phone')} value={phone} />
      {message ? <Fact label={t('joining.message')} value={message} /> : null}
    </>
  );
}

export function Waiting({
  application,
}: {
  application: NonNullable<Me['application']>;
}): ReactElement {
  const { t } = useTranslation();
  const { error, refetch } = useMe();
  const check = useAction(async () => {
    const { data, isSuccess } = await refetch();
    if (isSuccess && data.application?.status === 'pending') toast(t('joining.noAnswer'), 'info');
  });
  return (
    <>
      <Text>
        {t('joining.waitingIntro', { church: application.churchName || t('joining.theChurch') })}
      </Text>
      <Applied {...application} />
      <Fact label={t('joining.sentAt')} value={formatMoment(application.createdAt)} />
      {error && <Banner mood="warning" message={messageOf(error)} />}
      <Button
        icon="refresh-cw"
        label={t('joining.checkAgain')}
        isBusy={check.isBusy}
        onPress={check.run}
      />
    </>
  );
}

export function Unsent({ entry }: { entry: Queued<'application'> }): ReactElement {
  const { t } = useTranslation();
  const retry = useAction(sendQueue);
  const waitingReason = useWaitingReason();
  return (
    <>
      <Banner mood="warning" message={waitingReason} />
      <Applied {...entry.write} />
      <Button label={t('common.retry')} isBusy={retry.isBusy} onPress={retry.run} />
      <DiscardWrite entry={entry} />
    </>
  );
}

export function Rejected({
  application,
  onApplyAgain,
}: {
  application: Application;
  onApplyAgain: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text>{t('joining.rejectedIntro')}</Text>
      <Banner mood="warning" message={application.reason ?? ''} />
      <Button label={t('joining.applyAgain')} onPress={onApplyAgain} />
    </>
  );
}
