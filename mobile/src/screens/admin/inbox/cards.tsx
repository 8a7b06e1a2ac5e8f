import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { askFirst } from '@/components/ui/Confirmations';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { formatChurchTime } from '../churchTime';
import { useHousemateQuestion } from '../editing/useHousemateQuestion';
import { approve, type Pending } from './decide';
import { Difference } from './Difference';

interface CardProps<Request> {
  request: Request;
  name: string;
  onReject: () => void;
}

function PendingCard({
  request,
  name,
  onReject,
  badge,
  approveButton,
  children,
}: CardProps<{ churchTime: string }> & {
  badge?: ReactNode;
  approveButton: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={name}>
      <Row>
        <Column grow>
          <Text look="title" level={3}>
            {name}
          </Text>
          <Text look="caption">{formatChurchTime(request.churchTime)}</Text>
        </Column>
        {badge}
      </Row>
      {children}
      <Row wrap>
        {approveButton}
        <Button kind="secondary" label={t('inbox.reject')} onPress={onReject} />
      </Row>
    </Card>
  );
}

export function ApplicationCard({
  onApprove,
  ...props
}: CardProps<Pending<'applications'>> & { onApprove: () => void }): ReactElement {
  const { t } = useTranslation();
  const { email, phone, message } = props.request;
  return (
    <PendingCard
      {...props}
      approveButton={<Button icon="check" label={t('inbox.approve')} onPress={onApprove} />}
    >
      <Fact label={t('common.field.email')} value={email} />
      <Fact label={t('common.field.phone')} value={phone} />
      {message ? <Fact label={t('joining.message')} value={message} /> : null}
    </PendingCard>
  );
}

export function ChangeRequestCard(props: CardProps<Pending<'changeRequests'>>): ReactElement {
  const { t } = useTranslation();
  const { id, status, person, changes } = props.request;
  const isStale = status === 'stale';
  const { askWhoMoves, housematesDialog } = useHousemateQuestion();
  const approval = useAction(async () => {
    const moving = await askWhoMoves(person, changes.address);
    if (moving) await approve(id, isStale ? { ...moving, version: person.version } : moving);
  });
  return (
    <PendingCard
      {...props}
      badge={isStale && <Badge mood="warning" label={t('inbox.stale')} />}
      approveButton={
        <Button
          icon="check"
          label={t(isStale ? 'inbox.approveChecked' : 'inbox.approve')}
          isBusy={approval.isBusy}
          onPress={approval.run}
        />
      }
    >
      {isStale && <Banner mood="warning" message={t('inbox.staleNext')} />}
      <Difference request={props.request} />
      {'email' in changes && <Text tone="quiet">{t('inbox.signInAddressStays')}</Text>}
      {housematesDialog}
    </PendingCard>
  );
}

export function DeletionCard(props: CardProps<Pending<'deletionRequests'>>): ReactElement {
  const { t } = useTranslation();
  const { request, name } = props;
  const erasure = useAction(async () => {
    const agreed = await askFirst({
      title: t('inbox.eraseTitle', { name }),
      message: t('inbox.eraseMessage'),
      action: t('inbox.eraseForGood'),
    });
    if (agreed) await approve(request.id);
  });
  return (
    <PendingCard
      {...props}
      approveButton={
        <Button
          kind="danger"
          icon="trash-2"
          label={t('inbox.erase')}
          isBusy={erasure.isBusy}
          onPress={erasure.run}
        />
      }
    >
      <Text>{t('inbox.asksDeletion')}</Text>
      <Fact label={t('common.field.email')} value={request.email} />
    </PendingCard>
  );
}
