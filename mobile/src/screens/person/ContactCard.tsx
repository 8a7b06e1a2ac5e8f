import { ageOn, type Person } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/directory/Avatar';
import { Card } from '@/components/ui/Card';
import { FollowToggle } from '@/components/directory/FollowToggle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsAdmin, useToday } from '@/hooks/useCopy';
import { formatDate } from '@/i18n/dates';
import { ContactButton } from './ContactButton';
import { IconFact } from './IconFact';

export function ContactCard({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isAdmin = useIsAdmin();
  const { phone, email, address, birthday, anniversary } = person;
  const age = isAdmin && birthday ? ageOn(birthday, today) : null;
  const born = birthday && formatDate(birthday);
  return (
    <Card>
      <Column gap="md" style={styles.top}>
        <Avatar person={person} size={person.photoUrl ? 144 : 88} />
        {phone ? (
          <Column style={styles.phone}>
            <Text look="caption" centered>
              {t('common.field.phone')}
            </Text>
            <Text look="pageTitle" tone="ink" centered selectable>
              {phone}
            </Text>
          </Column>
        ) : (
          !email && (
            <Text tone="quiet" centered>
              {t('directory.noContact')}
            </Text>
          )
        )}
        <Row wrap style={styles.buttons}>
          {phone ? <ContactButton way="call" address={phone} /> : null}
          {phone ? <ContactButton way="text" address={phone} /> : null}
          {email ? <ContactButton way="email" address={email} /> : null}
        </Row>
      </Column>
      <IconFact icon="mail" label={t('common.field.email')} value={email} />
      <IconFact icon="map-pin" label={t('common.field.address')} value={address} />
      <IconFact
        icon="gift"
        label={t('common.field.birthday')}
        value={age === null ? born : t('directory.withAge', { date: born, age })}
      />
      <IconFact
        icon="heart"
        label={t('common.field.anniversary')}
        value={anniversary && formatDate(anniversary)}
      />
      <FollowToggle person={person} />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'center' },
  phone: { alignSelf: 'stretch' },
  buttons: { justifyContent: 'center', alignSelf: 'stretch' },
});
