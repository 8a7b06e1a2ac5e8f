import {
  findPeople,
  canBeInvited,
  fullName,
  type InvitationsReply,
  type JoiningState,
  type Person,
} from '@church-directory/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { withdrawInvitation } from '@/api/accounts';
import { mapFound } from '@/components/directory/listed';
import { SearchableList } from '@/components/directory/SearchableList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Placeholder } from '@/components/ui/Placeholder';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toasts';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { isOnList, lists, type ListName } from './lists';
import { useInvite } from './useInvite';

function JoinerCard({ person, state }: { person: Person; state: JoiningState }): ReactElement {
  const { t } = useTranslation();
  const name = fullName(person);
  const invite = useInvite();
  const withdraw = useAction(async () => {
    await withdrawInvitation(person.id);
    toast(t('invitations.withdrawn', { name }));
  });
  return (
    <Card style={styles.card}>
      <Row wrap>
        <Column grow style={styles.words}>
          <Text look="title">{name}</Text>
          {person.email ? <Text look="caption">{person.email}</Text> : null}
          {(state === 'mail_waiting' || state === 'email_taken') && (
            <Text look="caption">{t(`invitations.state.${state}`)}</Text>
          )}
        </Column>
        {canBeInvited(state) && (
          <Button
            kind="secondary"
            label={t('invitations.invite')}
            aria-label={`${t('invitations.invite')}: ${name}`}
            isBusy={invite.isBusy}
            onPress={() => invite.run([person.id], t('invitations.askOne', { name }))}
          />
        )}
        {(isOnList('invited', state) || isOnList('failed', state)) && (
          <Button
            kind="secondary"
            label={t('invitations.withdraw')}
            aria-label={`${t('invitations.withdraw')}: ${name}`}
            isBusy={withdraw.isBusy}
            onPress={withdraw.run}
          />
        )}
      </Row>
    </Card>
  );
}

export function JoinerList({
  list,
  people,
}: { list: ListName } & Pick<InvitationsReply, 'people'>): ReactElement {
  const { t } = useTranslation();
  const index = useSearchIndex();
  const states = useMemo(() => new Map(people.map((one) => [one.personId, one.state])), [people]);
  return (
    <SearchableList
      label={t('invitations.search')}
      find={(text) =>
        mapFound(findPeople(index, text), (found) =>
          found.flatMap((person) => {
            const state = states.get(person.id);
            return state && isOnList(list, state) ? { id: person.id, person, state } : [];
          }),
        )
      }
      whenEmpty={<Placeholder icon={lists[list].icon} title={t('invitations.nobody')} />}
      renderRow={({ person, state }) => <JoinerCard person={person} state={state} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  words: { minWidth: 160 },
});
