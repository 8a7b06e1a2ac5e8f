import { confirmedName, fullName, splitName, type Person } from '@church-directory/core';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { messageOf } from '@/api/ApiError';
import { Avatar } from '@/components/directory/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Fetched } from '@/components/ui/Fetched';
import { FormSubmit } from '@/components/form/FormFields';
import { PersonFields } from '@/components/form/PersonFields';
import { ListRow } from '@/components/ui/ListRow';
import { PersonPicker } from '@/components/directory/pickers/PersonPicker';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { color, radius, space } from '@/constants/theme';
import { useCopy } from '@/hooks/useCopy';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { findActivePerson } from '@/stores/copy/rosters';
import { confirmNamesake } from '../editing/duplicates';
import { linkedPeople, useAccounts } from '../users/useAccounts';
import { approve, type Pending } from './decide';
import { suggestPeople, type Suggestion } from './suggestions';

function Candidate({
  person,
  same,
  formerEmail,
  onLink,
}: Suggestion & { formerEmail: string | undefined; onLink: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const linking = useMutation({ mutationFn: onLink, networkMode: 'always' });
  const isArchived = person.status === 'archived';
  const likeness = same.map((like) => t(`inbox.same.${like}`)).join(' · ');
  return (
    <Column gap="sm" role="group" aria-label={fullName(person)} style={styles.candidate}>
      <ListRow
        title={fullName(person)}
        detail={[person.email, person.phone, likeness].filter(Boolean).join('\n')}
        start={<Avatar person={person} />}
      />
      {isArchived && <Text tone="quiet">{t('inbox.archived')}</Text>}
      {formerEmail ? (
        <Text tone="quiet">{t('inbox.formerAccount', { email: formerEmail })}</Text>
      ) : null}
      {linking.error && <Banner mood="danger" message={messageOf(linking.error)} />}
      <Button
        icon="link"
        label={t(isArchived ? 'inbox.restoreAndLink' : 'inbox.link')}
        isBusy={linking.isPending}
        onPress={() => linking.mutate()}
      />
    </Column>
  );
}

/** Approves an application as a person who is in the directory already, or as a new one. */
export function AdmitDialog({
  application,
  onClose,
}: {
  application: Pending<'applications'>;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const people = useCopy((copy) => copy.people);
  const accounts = useAccounts();
  // An archived person's account is suspended, and gives way when they are restored.
  const linkedIds = useMemo(
    () => linkedPeople(accounts.data).filter((id) => findActivePerson(people, id)),
    [accounts.data, people],
  );
  const { linkable, namesake } = useMemo(
    () => suggestPeople(application, people, linkedIds),
    [application, people, linkedIds],
  );
  const [isPicking, setPicking] = useState(false);
  const [picked, setPicked] = useState<Person>();
  const form = useSchemaForm({
    schema: confirmedName,
    defaults: splitName(application.name),
    async onSubmit(name) {
      if (!(await confirmNamesake({ ...name, email: application.email }))) return;
      await approve(application.id, name);
      onClose();
    },
  });

  if (isPicking) {
    return (
      <PersonPicker
        title={t('inbox.findPerson')}
        includesArchived
        exclude={linkedIds}
        onClose={() => setPicking(false)}
        onPick={(person) => {
          setPicked(person);
          setPicking(false);
        }}
      />
    );
  }

  const candidates = picked ? [{ person: picked, same: [] }] : linkable;
  return (
    <Dialog title={t('inbox.admitTitle', { name: application.name })} onClose={onClose}>
      <Fetched query={accounts}>
        {() => (
          <Column gap="sm">
            <Text look="title" level={3}>
              {t('inbox.known')}
            </Text>
            {namesake && (
              <Banner mood="warning" message={t('inbox.namesake', { name: fullName(namesake) })} />
            )}
            <Text tone="quiet">
              {t(candidates.length > 0 ? 'inbox.linkHint' : 'inbox.noMatch')}
            </Text>
            {candidates.map(({ person, same }) => (
              <Candidate
                key={person.id}
                person={person}
                same={same}
                formerEmail={accounts.data?.find(({ personId }) => personId === person.id)?.email}
                onLink={() =>
                  approve(application.id, {
                    personId: person.id,
                    restore: person.status === 'archived',
                  }).then(onClose)
                }
              />
            ))}
            <Button
              kind="secondary"
              icon="search"
              label={t('inbox.findPerson')}
              onPress={() => setPicking(true)}
            />
          </Column>
        )}
      </Fetched>
      <Column gap="md">
        <Text look="title" level={3}>
          {t('inbox.newPerson')}
        </Text>
        <PersonFields form={form} only={['firstName', 'lastName']} />
        <FormSubmit form={form} label={t('inbox.create')} />
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  candidate: { padding: space.md, borderRadius: radius.photo, backgroundColor: color.ground },
});
