import { canBeInvited, type Group, type InvitationsReply } from '@church-directory/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchInvitations } from '@/api/accounts';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fetched } from '@/components/ui/Fetched';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useCopy } from '@/hooks/useCopy';
import type { ScreenProps } from '@/navigation/routes';
import { rowsOfGroup } from '@/stores/copy/lookups';
import { GroupChoice } from '../GroupChoice';
import { MAIL_POLL_MS, MailNote } from '../MailNote';
import { JoinerList } from './JoinerList';
import { isOnList, listNames, lists, type ListName } from './lists';
import { useInvite } from './useInvite';

type People = InvitationsReply['people'];

const countWaiting = (people: People = []) =>
  people.filter(({ state }) => state === 'mail_waiting').length;

function InviteCard({ people, onOne }: { people: People; onOne: () => void }): ReactElement {
  const { t } = useTranslation();
  const [group, setGroup] = useState<Group | null>(null);
  const groupMembers = useCopy((copy) => copy.groupMembers);
  const invite = useInvite();
  const inGroup = group && new Set(rowsOfGroup(groupMembers, group.id).map((row) => row.personId));
  const personIds = people
    .filter(({ personId, state }) => canBeInvited(state) && (inGroup?.has(personId) ?? true))
    .map(({ personId }) => personId);
  const count = personIds.length;
  return (
    <Card>
      <Text>{t('invitations.intro')}</Text>
      <GroupChoice label={t('invitations.whom')} group={group} onChange={setGroup} />
      {count === 0 ? (
        <Text tone="quiet">{t('invitations.noneLeft')}</Text>
      ) : (
        <>
          <Button
            icon="send"
            label={t('invitations.inviteMany', { count })}
            isBusy={invite.isBusy}
            onPress={() => invite.run(personIds, t('invitations.askMany', { count }))}
          />
          <Button kind="plain" label={t('invitations.inviteOne')} onPress={onOne} />
        </>
      )}
    </Card>
  );
}

function Overview({
  people,
  mailIsSetUp,
  mailHoldUp,
  onOpen,
}: InvitationsReply & { onOpen: (list: ListName) => void }): ReactElement {
  const { t } = useTranslation();
  const waiting = countWaiting(people);
  return (
    <>
      {!mailIsSetUp && <Banner mood="warning" message={t('announce.noMail')} />}
      <MailNote holdUp={mailHoldUp} />
      <InviteCard people={people} onOne={() => onOpen('notInvited')} />
      <Card>
        {listNames.map((list) => {
          const count = people.filter(({ state }) => isOnList(list, state)).length;
          if (list === 'failed' && count === 0) return null;
          return (
            <ListRow
              key={list}
              title={`${t(`invitations.list.${list}`)} · ${count}`}
              detail={
                list === 'invited' && waiting > 0
                  ? t('invitations.waiting', { count: waiting })
                  : t(`invitations.about.${list}`)
              }
              start={<Icon name={lists[list].icon} size={22} />}
              onPress={() => onOpen(list)}
            />
          );
        })}
      </Card>
    </>
  );
}

export function InvitationsScreen({ route, navigation }: ScreenProps<'Invitations'>): ReactElement {
  const { t } = useTranslation();
  const list = listNames.find((name) => name === route.params?.list);
  const query = useQuery({
    queryKey: ['admin', 'invitations'],
    queryFn: fetchInvitations,
    refetchInterval: ({ state }) => countWaiting(state.data?.people) > 0 && MAIL_POLL_MS,
  });
  return (
    <Page
      title={list ? t(`invitations.list.${list}`) : t('screens.Invitations')}
      holdsList={list !== undefined}
      needsConnection={query.data !== undefined}
    >
      <Fetched query={query}>
        {(reply) =>
          list ? (
            <JoinerList list={list} people={reply.people} />
          ) : (
            <Overview {...reply} onOpen={(list) => navigation.push('Invitations', { list })} />
          )
        }
      </Fetched>
    </Page>
  );
}
