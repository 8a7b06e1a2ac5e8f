import { fullName } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/directory/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { useCopy } from '@/hooks/useCopy';
import type { ScreenProps } from '@/navigation/routes';
import { PrivacyCard } from '@/screens/profile/PrivacyCard';
import { findById } from '@/stores/copy/lookups';
import { EditorPage, MissingRecord, NEW } from '../editing/EditorPage';
import { PhotoButtons } from '../editing/PhotoButtons';
import { ArchivedNote } from './ArchivedNote';
import { DetailsCard } from './DetailsCard';
import { FamilyCard } from './FamilyCard';
import { GroupsCard } from './GroupsCard';
import { HistoryCard } from './HistoryCard';
import { LeavingCard } from './LeavingCard';
import { MilestonesCard } from './MilestonesCard';
import { RelativesCard } from './RelativesCard';

export function EditPersonScreen({ route, navigation }: ScreenProps<'EditPerson'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const person = useCopy(({ people }) => findById(people, id));
  const toList = () => navigation.popTo('ManagePeople');
  if (!person && id !== NEW)
    return <MissingRecord title={t('screens.EditPerson')} onLeave={toList} />;

  return (
    <EditorPage
      key={id}
      title={person ? fullName(person) : t('editors.person.new')}
      aside={
        person && (
          <>
            <Card title={t('editors.photo.title')}>
              <Row gap="lg">
                <Avatar person={person} size={80} />
                <Column grow>
                  <PhotoButtons
                    owner={{ kind: 'people', id: id }}
                    hasPhoto={person.photoUrl !== null}
                  />
                </Column>
              </Row>
            </Card>
            <FamilyCard person={person} onOpen={(id) => navigation.push('EditFamily', { id })} />
            <RelativesCard person={person} onOpen={(id) => navigation.push('EditPerson', { id })} />
            <GroupsCard person={person} onOpen={(id) => navigation.push('EditGroup', { id })} />
            <MilestonesCard person={person} />
            <HistoryCard personId={person.id} />
            <LeavingCard person={person} onErased={toList} />
          </>
        )
      }
    >
      {person && <ArchivedNote person={person} />}
      <DetailsCard person={person} onCreated={({ id }) => navigation.setParams({ id })} />
      {person && <PrivacyCard person={person} />}
    </EditorPage>
  );
}
