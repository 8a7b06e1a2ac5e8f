import type { RelationKind } from '@church-directory/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { EditButton } from '@/components/directory/EditButton';
import { Gone } from '@/components/ui/Gone';
import { Page } from '@/components/ui/Page';
import { PersonRow } from '@/components/directory/PersonRow';
import { Photo } from '@/components/directory/Photo';
import { useCopy } from '@/hooks/useCopy';
import type { ScreenProps } from '@/navigation/routes';
import { findById } from '@/stores/copy/lookups';
import { familyTitle } from './familyLabel';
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
  return (
    <Page
      title={familyTitle(family, t)}
      actions={<EditButton editor="EditFamily" id={family.id} />}
    >
      {family.photoUrl ? (
        <Photo label={t('directory.familyPhoto')} photoUrl={family.photoUrl} />
      ) : null}
      <Card title={t('directory.people', { count: household.length })}>
        {household.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            detail={placeInFamily(relativesAtHome(copy, person), t)}
            onPress={() => navigation.push('Person', { id: person.id })}
          />
        ))}
      </Card>
    </Page>
  );
}
