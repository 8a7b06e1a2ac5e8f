import { fullName } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditButton } from '@/components/directory/EditButton';
import { Gone } from '@/components/ui/Gone';
import { Page } from '@/components/ui/Page';
import { useCopy } from '@/hooks/useCopy';
import type { ScreenProps } from '@/navigation/routes';
import { findActivePerson } from '@/stores/copy/rosters';
import { PersonDetails } from './PersonDetails';

export function PersonScreen({ route, navigation }: ScreenProps<'Person'>): ReactElement {
  const { t } = useTranslation();
  const person = useCopy(({ people }) => findActivePerson(people, route.params.id));
  return person ? (
    <Page title={fullName(person)} actions={<EditButton editor="EditPerson" id={person.id} />}>
      <PersonDetails person={person} onOpenPerson={(id) => navigation.push('Person', { id })} />
    </Page>
  ) : (
    <Page title={t('screens.Person')}>
      <Gone what="Person" />
    </Page>
  );
}
