import { peopleAtSharedAddress, type RelationKind } from '@church-directory/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EditButton } from '@/components/directory/EditButton';
import { Gone } from '@/components/ui/Gone';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useCopy } from '@/hooks/useCopy';
import type { ScreenProps } from '@/navigation/routes';
import { findById } from '@/stores/copy/lookups';
import { IconFact } from '../person/IconFact';
import { isPrivate } from '../person/PrivateMark';
import { familyTitle } from './familyLabel';
import { FamilyMember } from './FamilyMember';
import { FamilyPhoto } from './FamilyPhoto';
import { householdOf, relativesAtHome, type Relative } from './kinship';

const TOLD_IN_ORDER: RelationKind[] = ['spouse', 'child', 'parent', 'sibling', 'other'];

/** "Spouse of Luis · Parent of Mia, Leo". Naming someone's parents already tells who their siblings are. */
function placeInFamily(relatives: Relative[], t: TFunction): string {
  const hasParent = relatives.some(({ kind }) => kind === 'parent');
  return TOLD_IN_ORDER.flatMap((kind) => {
    const names = relatives
      .filter((relative) => relative.kind === kind)
      .map(({ person }) => person.firstName)
      .sort()
      .join(', ');
    return names && !(kind === 'sibling' && hasParent) ? t(`directory.has.${kind}`, { names }) : [];
  }).join(' · ');
}

export function FamilyScreen({ route, navigation }: ScreenProps<'Family'>): ReactElement {
  const { t } = useTranslation();
  const copy = useCopy((whole) => whole);
  const family = findById(copy.families, route.params.id);
  if (!family)
    return (
      <Page title={t('screens.Family')}>
        <Gone what="Family" />
      </Page>
    );
  const household = householdOf(copy, family.id);
  const atHome = peopleAtSharedAddress(household);
  return (
    <Page
      title={familyTitle(family, t)}
      actions={<EditButton editor="EditFamily" id={family.id} />}
    >
      <FamilyPhoto family={family} style={styles.photo} />
      {atHome[0] && (
        <Card>
          <IconFact
            icon="map-pin"
            label={t('common.field.address')}
            value={atHome[0].address}
            isPrivate={atHome.every((person) => isPrivate(person, 'address'))}
          />
        </Card>
      )}
      <Card title={t('directory.people', { count: household.length })}>
        {household.map((person) => (
          <FamilyMember
            key={person.id}
            person={person}
            detail={placeInFamily(relativesAtHome(copy, person), t)}
            livesApart={!atHome.includes(person)}
            onOpen={() => navigation.push('Person', { id: person.id })}
          />
        ))}
        {copy.viewer.hiddenFields.includes('phone') && (
          <Text tone="quiet">{t('person.churchHides.phone')}</Text>
        )}
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', maxWidth: 420, alignSelf: 'center' } });
