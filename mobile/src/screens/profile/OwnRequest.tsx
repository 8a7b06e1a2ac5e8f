import { personDetailFields, type ChangeRequest, type Me } from '@church-directory/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { withdrawRequest } from '@/api/profile';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardWrite } from '@/components/directory/DiscardWrite';
import { Fact } from '@/components/ui/Fact';
import type { Mood } from '@/components/ui/moods';
import { Photo } from '@/components/directory/Photo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useQueued, useWaitingReason, type Queued } from '@/hooks/useQueued';
import { formatMoment } from '@/i18n/dates';
import { formatDetail } from '@/i18n/personDetail';
import { sendQueue } from '@/stores/queue/queue';
import { photoKinds } from './draft';
import { WithdrawButton } from './WithdrawButton';

function RequestCard({
  title,
  status,
  mood,
  changes,
  children,
}: {
  title: string;
  status: string;
  mood: Mood;
  changes: Partial<ChangeRequest['changes']>;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={title}>
      <Row wrap>
        <Text look="title" level={2}>
          {title}
        </Text>
        <Badge label={status} mood={mood} />
      </Row>
      {personDetailFields
        .filter((field) => changes[field] !== undefined)
        .map((field) => (
          <Fact
            key={field}
            label={t(`common.field.${field}`)}
            value={formatDetail(field, changes[field]) ?? t('profile.removed')}
            isEmpty={!changes[field]}
          />
        ))}
      {changes.birthYear === null && (
        <Fact label={t('profile.birthYear')} value={t('profile.removed')} isEmpty />
      )}
      {children}
    </Card>
  );
}

function NewPhoto(props: { label: string; photoUrl?: string; localUri?: string }): ReactElement {
  return (
    <Column gap="xs" style={styles.photo}>
      <Text look="caption">{props.label}</Text>
      <Photo {...props} />
    </Column>
  );
}

function UnsentRequest({ entry }: { entry: Queued<'changeRequest'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retry = useAction(sendQueue);
  const waitingReason = useWaitingReason();
  const { write, refusal } = entry;
  return (
    <RequestCard
      title={t('profile.unsentRequest')}
      status={t(refusal ? 'queue.notSent' : 'queue.waitingToSend')}
      mood={refusal ? 'danger' : 'warning'}
      changes={write.changes}
    >
      {photoKinds.map(
        (kind) =>
          write[kind] && (
            <NewPhoto key={kind} label={t(`profile.${kind}`)} localUri={write[kind]} />
          ),
      )}
      <Banner mood={refusal ? 'danger' : 'info'} message={refusal?.message ?? waitingReason} />
      <Row wrap>
        {refusal ? (
          <Button
            label={t('profile.editAndResend')}
            onPress={() => navigation.navigate('RequestChange')}
          />
        ) : (
          <Button label={t('common.retry')} isBusy={retry.isBusy} onPress={retry.run} />
        )}
        <DiscardWrite entry={entry} />
      </Row>
    </RequestCard>
  );
}

const statusMoods = { pending: 'warning', approved: 'success', rejected: 'danger' } as const;

function SentRequest({ request }: { request: ChangeRequest }): ReactElement {
  const { t } = useTranslation();
  const { changes, reason, createdAt, decidedAt } = request;
  // Staleness is the admin's business: to its sender, the request still waits.
  const status = request.status === 'stale' ? 'pending' : request.status;
  return (
    <RequestCard
      title={t(status === 'pending' ? 'profile.request' : 'profile.lastRequest')}
      status={t(`profile.status.${status}`)}
      mood={statusMoods[status]}
      changes={changes}
    >
      {photoKinds.map((kind) => {
        const photoUrl = changes[`${kind}Url`];
        if (!photoUrl) return null;
        const label = t(`profile.${kind}`);
        return status === 'pending' ? (
          <NewPhoto key={kind} label={label} photoUrl={photoUrl} />
        ) : (
          <Fact key={kind} label={label} value={t('profile.newPhoto')} />
        );
      })}
      {reason ? <Banner mood="warning" message={t('profile.reason', { reason })} /> : null}
      <Text look="caption">
        {t(decidedAt ? 'profile.answeredAt' : 'profile.sentAt', {
          time: formatMoment(decidedAt ?? createdAt),
        })}
      </Text>
      {status === 'pending' && (
        <Row>
          <WithdrawButton request="pendingRequest" withdraw={() => withdrawRequest(request.id)} />
        </Row>
      )}
    </RequestCard>
  );
}

/** The request that is on its way, and the one that awaits its answer or was last answered. */
export function OwnRequest({ me }: { me: Me | undefined }): ReactElement {
  const [queued] = useQueued('changeRequest');
  const sent = me?.pendingRequest ?? me?.lastDecidedRequest;
  // A request that has just arrived is, for a moment, both queued and pending.
  const unsent = queued?.refusal || !me?.pendingRequest ? queued : undefined;
  return (
    <>
      {unsent && <UnsentRequest entry={unsent} />}
      {sent && <SentRequest request={sent} />}
    </>
  );
}

const styles = StyleSheet.create({ photo: { maxWidth: 200 } });
