import { dayOfBirthdayNotice, fullName, type Notice } from '@church-directory/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertsNote } from '@/components/directory/AlertsNote';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Page } from '@/components/ui/Page';
import { Placeholder } from '@/components/ui/Placeholder';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCopy } from '@/hooks/useCopy';
import { formatDate, formatMoment } from '@/i18n/dates';
import { findById } from '@/stores/copy/lookups';

function NoticeCard({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const person = useCopy((copy) => findById(copy.people, notice.personId));
  const isBirthday = notice.kind === 'birthday';
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={isBirthday ? 'gift' : 'volume-2'} />
        <Column grow>
          <Text look="title" level={2}>
            {notice.title}
          </Text>
          <Text look="caption">
            {isBirthday
              ? formatDate(dayOfBirthdayNotice(notice.id))
              : formatMoment(notice.createdAt)}
          </Text>
        </Column>
      </Row>
      {/* A birthday's text says "today", which is soon untrue. */}
      {!isBirthday && <Text selectable>{notice.body}</Text>}
      {person && (
        <Row>
          <Button
            kind="secondary"
            label={t('notices.contact', { name: fullName(person) })}
            onPress={() => navigation.navigate('Person', { id: person.id })}
          />
        </Row>
      )}
    </Card>
  );
}

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const notices = useCopy((copy) => copy.notices);
  return (
    <Page title={t('screens.Notices')}>
      {notices.length === 0 && (
        <Placeholder
          icon="bell"
          title={t('notices.emptyTitle')}
          message={t('notices.emptyMessage')}
        />
      )}
      <AlertsNote />
      {notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
    </Page>
  );
}
