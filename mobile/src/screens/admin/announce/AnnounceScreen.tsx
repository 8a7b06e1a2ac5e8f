import type { Announcement } from '@church-directory/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchAnnouncements } from '@/api/announcements';
import { AlertsNote } from '@/components/AlertsNote';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Fetched } from '@/components/Fetched';
import { Page } from '@/components/Page';
import { Column, Row } from '@/components/Stack';
import { Words } from '@/components/Words';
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
          <Words look="title" level={3}>
            {title}
          </Words>
          <Words look="caption">
            {groupName ?? t('announce.everyone')} · {formatMoment(sentAt)}
          </Words>
        </Column>
        <Badge mood={statusMoods[deliveryStatus]} label={t(`announce.status.${deliveryStatus}`)} />
      </Row>
      <Words selectable>{body}</Words>
      <Words look="caption">{describeOutcome(announcement, t)}</Words>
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
      <Words look="title" level={2}>
        {t('announce.past')}
      </Words>
      <Fetched query={past}>
        {({ announcements }) =>
          announcements.length === 0 ? (
            <Words tone="quiet">{t('announce.nonePast')}</Words>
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
