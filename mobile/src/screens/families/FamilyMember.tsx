import { fullName, type Person } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PersonRow } from '@/components/directory/PersonRow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { color, space } from '@/constants/theme';
import { PhoneButtons } from '../person/ContactButtons';
import { IconFact } from '../person/IconFact';
import { isPrivate, PrivateMark } from '../person/PrivateMark';

interface FamilyMemberProps {
  person: Person;
  /** Their place in the family. */
  detail: string;
  /** Their address is not the one that the page shows for the family. */
  livesApart: boolean;
  onOpen: () => void;
}

export function FamilyMember({
  person,
  detail,
  livesApart,
  onOpen,
}: FamilyMemberProps): ReactElement {
  const { t } = useTranslation();
  const { phone, address } = person;
  return (
    <Column role="group" aria-label={fullName(person)} gap="sm" style={styles.member}>
      <PersonRow person={person} detail={detail} onPress={onOpen} />
      {person.unlisted && (
        <Row>
          <PrivateMark isWholePerson />
        </Row>
      )}
      {phone ? (
        <Row wrap style={styles.phone}>
          <Row wrap style={styles.fitted}>
            <Text look="title" selectable>
              {phone}
            </Text>
            {isPrivate(person, 'phone') && <PrivateMark />}
          </Row>
          <Row wrap style={styles.fitted}>
            <PhoneButtons address={phone} name={fullName(person)} />
          </Row>
        </Row>
      ) : null}
      {livesApart && (
        <IconFact
          icon="map-pin"
          label={t('common.field.address')}
          value={address}
          isPrivate={isPrivate(person, 'address')}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  member: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: color.divider },
  phone: { justifyContent: 'space-between' },
  fitted: { maxWidth: '100%' },
});
