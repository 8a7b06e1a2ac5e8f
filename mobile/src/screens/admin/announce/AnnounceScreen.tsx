import type { Announcement } from '@church-directory/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchAnnouncements } from '@/api/announcements';
import { AlertsNote } from '@/components/directory/AlertsNote';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Fetched } from '@/components/ui/Fetched';
import { Page } from '@/components/ui/Page';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatMoment } from '@/i18n/dates';
import { MAIL_POLL_MS, MailNote } from '../MailNote';
import { AnnounceForm } from './AnnounceForm';
import { describeOutcome, statusMoods } from './outcome';

function PastAnnouncement({ announcement }: { announcement: Announcement }): ReactElement {
  const { t } = useTranslation();
  const { title, body, groupName, sentAt, deliveryStatus, mail } = announcement;
  return (
    <Card role="article" aria-label={title}>
      <Row>
        <Column grow>
          <Text look="title" level={3}>
            {title}
          </Text>
          <Text look="caption">
            {groupName ?? t('announce.everyone')} · {formatMoment(sentAt)}
          </Text>
        </Column>
        <Badge mood={statusMoods[deliveryStatus]} label={t(`announce.status.${deliveryStatus}`)} />
      </Row>
      <Text selectable>{body}</Text>
      <Text look="caption">{describeOutcome(announcement, t)}</Text>
      {mail.waiting + mail.failed > 0 && (
        <Row wrap>
          {mail.waiting > 0 && (
            <Badge
              mood="warning"
              icon="clock"
              label={t('announce.mail.waiting', { count: mail.waiting })}
            />
          )}
          {mail.failed > 0 && (
            <Badge
              mood="danger"
              icon="alert-triangle"
              label={t('announce.mail.failed', { count: mail.failed })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

export function AnnounceScreen(): ReactElement {
  const { t } = useTranslation();
  const past = useQuery({
    queryKey: ['admin', 'announcements'],
    queryFn: fetchAnnouncements,
    refetchInterval: ({ state }) =>
      state.data?.announcements.some(({ mail }) => mail.waiting > 0) ? MAIL_POLL_MS : false,
  });
  return (
    <Page title={t('screens.Announce')} needsConnection>
      <MailNote holdUp={past.data?.mailHoldUp} />
      <AnnounceForm mailIsSetUp={past.data?.mailIsSetUp} />
      <AlertsNote />
      <Text look="title" level={2}>
        {t('announce.past')}
      </Text>
      <Fetched query={past}>
        {({ announcements }) =>
          announcements.length === 0 ? (
            <Text tone="quiet">{t('announce.nonePast')}</Text>
          ) : (
            announcements.map((announcement) => (
              <PastAnnouncement key={announcement.id} announcement={announcement} />
            ))
          )
        }
      </Fetched>
    </Page>
  );
}
