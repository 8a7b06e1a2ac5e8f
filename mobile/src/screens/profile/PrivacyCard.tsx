import {
  hideableFields,
  type HideableField,
  type Person,
  type Privacy,
  type PrivacyReply,
} from '@church-directory/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '@/api/ApiError';
import { privacyQuery, savePrivacy } from '@/api/profile';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Fetched } from '@/components/ui/Fetched';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toasts';
import { Toggle } from '@/components/ui/Toggle';
import { formatDetail } from '@/i18n/personDetail';
import { useIsOnline } from '@/stores/connection';
import { queryClient } from '@/stores/queryClient';

function Switches({ personId, saved }: { personId: string; saved: PrivacyReply }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const save = useMutation({
    mutationFn: (wanted: Privacy) => savePrivacy(personId, wanted),
    // Each save holds every switch, so those flipped in quick succession must arrive in order.
    scope: { id: `privacy/${personId}` },
    networkMode: 'always',
    onSuccess: (reply) => void queryClient.setQueryData(privacyQuery(personId).queryKey, reply),
    onError: (error) =>
      toast(t('profile.privacy.notSaved', { reason: messageOf(error) }), 'danger'),
  });
  const { privateFields, unlisted } = save.isPending ? save.variables : saved;

  function keepPrivate(field: HideableField, isPrivate: boolean) {
    const others = privateFields.filter((other) => other !== field);
    save.mutate({ privateFields: isPrivate ? [...others, field] : others, unlisted });
  }

  /** From the server's answer alone: until then, members see what they saw. */
  function whatMembersSee(field: HideableField): string {
    const { shown } = saved;
    if (!shown || saved.privateFields.includes(field)) return t('profile.privacy.hidden');
    if (shown[field] === undefined)
      return t(`profile.privacy.${field === 'anniversary' ? 'hiddenByOthers' : 'hiddenByChurch'}`);
    const value = formatDetail(field, shown[field]);
    return value ? t('profile.privacy.seen', { value }) : t('profile.notGiven');
  }

  return (
    <>
      {!isOnline && <Banner mood="warning" message={t('profile.privacy.needsConnection')} />}
      {hideableFields.map((field) => (
        <Toggle
          key={field}
          label={t(`profile.privacy.keep.${field}`)}
          detail={whatMembersSee(field)}
          isOn={privateFields.includes(field)}
          onChange={(isOn) => keepPrivate(field, isOn)}
          disabled={!isOnline}
        />
      ))}
      <Toggle
        label={t('profile.privacy.unlisted')}
        detail={t(saved.shown ? 'profile.privacy.isListed' : 'profile.privacy.isUnlisted')}
        isOn={unlisted}
        onChange={(isOn) => save.mutate({ privateFields, unlisted: isOn })}
        disabled={!isOnline}
      />
    </>
  );
}

/** What members see of a person, with the switches. Each is saved as it is flipped. */
export function PrivacyCard({
  person,
  children,
}: {
  person: Pick<Person, 'id' | 'firstName'>;
  /** Stands above the switches. */
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(privacyQuery(person.id));
  const title = t('profile.privacy.title');
  return (
    <Card title={title} role="group" aria-label={title}>
      {children}
      <Text>{t('profile.privacy.intro', { name: person.firstName })}</Text>
      <Fetched query={query}>
        {(saved) => <Switches key={person.id} personId={person.id} saved={saved} />}
      </Fetched>
    </Card>
  );
}
