import {
  fullName,
  optionalFields,
  type Family,
  type Person,
  type PersonField,
} from '@church-directory/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/directory/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { Photo } from '@/components/directory/Photo';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useViewer } from '@/hooks/useCopy';
import { formatDetail } from '@/i18n/personDetail';
import { familyTitle } from '../families/familyLabel';
import { SignInAddressNote } from '../settings/SignInAddressNote';
import { HouseholdPrivacy } from './HouseholdPrivacy';
import { NoOwnRecord } from './NoOwnRecord';
import { OwnRequest } from './OwnRequest';
import { RefusedFollows } from './RefusedFollows';
import { useOwnRecord } from './useOwnRecord';

function Portrait({ person, family }: { person: Person; family?: Family }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.portrait}>
      <Avatar person={person} size={96} />
      <Column style={styles.names}>
        <Text look="heading" level={2} centered>
          {fullName(person)}
        </Text>
        {family && (
          <Text tone="quiet" centered>
            {familyTitle(family, t)}
          </Text>
        )}
      </Column>
      {person.unlisted && <Banner message={t('profile.privacy.youAreUnlisted')} />}
      <Button
        icon="edit-2"
        label={t('screens.RequestChange')}
        onPress={() => navigation.navigate('RequestChange')}
      />
    </Card>
  );
}

function Details({ person, family }: { person: Person; family?: Family }): ReactElement {
  const { t } = useTranslation();
  const hiddenFields: PersonField[] = [
    ...useViewer().hiddenFields,
    ...(person.privateFields ?? []),
  ];
  return (
    <Card title={t('profile.details')}>
      {optionalFields.map((field) => {
        if (person[field] === undefined) return null;
        const label = t(`common.field.${field}`);
        return (
          <Fact
            key={field}
            label={hiddenFields.includes(field) ? t('profile.hidden', { label }) : label}
            value={formatDetail(field, person[field]) ?? t('profile.notGiven')}
            isEmpty={!person[field]}
          />
        );
      })}
      {family?.photoUrl ? (
        <Column gap="xs" style={styles.familyPhoto}>
          <Text look="caption">{t('profile.familyPhoto')}</Text>
          <Photo label={t('profile.familyPhoto')} photoUrl={family.photoUrl} />
        </Column>
      ) : null}
    </Card>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { person, family, me, isFromCopy, isLoading } = useOwnRecord();
  return (
    <Page title={t('screens.Profile')} isTab>
      {person ? (
        <>
          <Portrait person={person} family={family} />
          <OwnRequest me={me} />
        </>
      ) : (
        <Card>
          <NoOwnRecord />
        </Card>
      )}
      <RefusedFollows />
      <Card>
        <ListRow
          title={t('screens.Notices')}
          start={<Icon name="bell" />}
          onPress={() => navigation.navigate('Notices')}
        />
        <ListRow
          title={t('screens.Settings')}
          start={<Icon name="settings" />}
          onPress={() => navigation.navigate('Settings')}
        />
      </Card>
      <SignInAddressNote />
      {isFromCopy && !isLoading && <Banner message={t('profile.partialRecord')} />}
      {person && <Details person={person} family={family} />}
      {person && me && <HouseholdPrivacy person={person} me={me} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center' },
  names: { alignSelf: 'stretch' },
  familyPhoto: { maxWidth: 360 },
});
