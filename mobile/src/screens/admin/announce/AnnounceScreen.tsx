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
import { AnnounceForm } from './AnnounceForm';
import { describeOutcome, statusMoods } from './outcome';

function PastAnnouncement({ announcement }: { announcement: Announcement }): ReactElement {
  const { t } = useTranslation();
  const { title, body, groupName, sentAt, deliveryStatus } = announcement;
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
    </Card>
  );
}

export function AnnounceScreen(): ReactElement {
  const { t } = useTranslation();
  const past = useQuery({ queryKey: ['admin', 'announcements'], queryFn: fetchAnnouncements });
  return (
    <Page title={t('screens.Announce')} needsConnection>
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
