import { ageOn, optionalFields, type Person, type PersonField } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/directory/Avatar';
import { Card } from '@/components/ui/Card';
import { FollowToggle } from '@/components/directory/FollowToggle';
import type { IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCopy, useIsAdmin, useToday, useViewer } from '@/hooks/useCopy';
import { formatDate } from '@/i18n/dates';
import { formatDetail } from '@/i18n/personDetail';
import { findById } from '@/stores/copy/lookups';
import { FamilyPhoto } from '../families/FamilyPhoto';
import { ContactButton, PhoneButtons } from './ContactButtons';
import { IconFact } from './IconFact';
import { missingContact } from './missingContact';
import { isPrivate, PrivateMark } from './PrivateMark';

const PHOTO_HEIGHT = 144;

/** The number stands above, and the other two among the milestones. */
const SHOWN_ELSEWHERE: PersonField[] = ['phone', 'baptismDate', 'joinDate'];
const ICONS: Partial<Record<PersonField, IconName>> = {
  otherNames: 'user',
  email: 'mail',
  address: 'map-pin',
  birthday: 'gift',
  anniversary: 'heart',
};

/** Their own photo, or else their family's, or else their initials. */
function Likeness({ person }: { person: Person }): ReactElement {
  const family = useCopy(({ families }) => findById(families, person.familyId));
  return person.photoUrl ? (
    <Avatar person={person} size={PHOTO_HEIGHT} />
  ) : (
    <FamilyPhoto
      family={family}
      style={styles.familyPhoto}
      fallback={<Avatar person={person} size={88} />}
    />
  );
}

export function ContactCard({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isAdmin = useIsAdmin();
  const { phone, email, birthday } = person;
  const age = isAdmin && birthday ? ageOn(birthday, today) : null;
  const missing = missingContact(person, useViewer().hiddenFields, t);
  const valueOf = (field: PersonField) =>
    field === 'birthday' && birthday && age !== null
      ? t('directory.withAge', { date: formatDate(birthday), age })
      : formatDetail(field, person[field]);
  return (
    <Card>
      <Column gap="md" style={styles.top}>
        {person.unlisted && <PrivateMark isWholePerson />}
        <Likeness person={person} />
        {phone ? (
          <Column style={styles.phone}>
            <Text look="caption">{t('common.field.phone')}</Text>
            <Text look="heading" centered selectable>
              {phone}
            </Text>
            {isPrivate(person, 'phone') && <PrivateMark />}
          </Column>
        ) : null}
        {phone || email ? (
          <Row wrap style={styles.buttons}>
            {phone ? <PhoneButtons address={phone} style={styles.button} /> : null}
            {email ? <ContactButton way="email" address={email} style={styles.button} /> : null}
          </Row>
        ) : null}
        {missing !== null && (
          <Text tone="quiet" centered>
            {missing}
          </Text>
        )}
      </Column>
      {optionalFields
        .filter((field) => !SHOWN_ELSEWHERE.includes(field))
        .map((field) => (
          <IconFact
            key={field}
            icon={ICONS[field] ?? 'info'}
            label={t(`common.field.${field}`)}
            value={valueOf(field)}
            isPrivate={isPrivate(person, field)}
          />
        ))}
      <FollowToggle person={person} />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'center' },
  familyPhoto: { height: PHOTO_HEIGHT },
  phone: { alignSelf: 'stretch', alignItems: 'center' },
  buttons: { justifyContent: 'center', alignSelf: 'stretch' },
  button: { minHeight: 52 },
});
