import {
  foldName,
  fullName,
  partnerOf,
  type LocalCopy,
  type Person,
  type PersonDetails,
} from '@church-directory/core';
import { t } from 'i18next';
import { askFirst } from '@/components/ui/Confirmations';
import { useSync } from '@/stores/copy/sync';

// Each of these is sometimes right, so the admin is warned and decides. They answer whether to go on.

async function agreesDespite(
  warningIn: (copy: LocalCopy) => { title: string; message: string } | undefined,
): Promise<boolean> {
  const { copy } = useSync.getState();
  const warning = copy && warningIn(copy);
  return !warning || askFirst({ ...warning, action: t('editors.twice.agree'), isHarmless: true });
}

const isSameName = (one: string, other: string) => foldName(one) === foldName(other);

/** Namesakes are told apart only by having different e-mails. */
export function confirmNamesake(
  wanted: Pick<PersonDetails, 'firstName' | 'lastName' | 'email'>,
  ownId?: string,
): Promise<boolean> {
  return agreesDespite(({ people }) => {
    const namesake = people.find(
      ({ id, firstName, lastName, email }) =>
        id !== ownId &&
        (!email || !wanted.email || email === wanted.email) &&
        isSameName(lastName, wanted.lastName) &&
        isSameName(firstName, wanted.firstName),
    );
    if (!namesake) return undefined;
    const name = fullName(namesake);
    const details = [name, namesake.email, namesake.phone].filter(Boolean).join(' · ');
    return {
      title: t('editors.twice.person', { name }),
      message: t(`editors.twice.${namesake.status}`, { details }),
    };
  });
}

export function confirmGroupName(name: string, ownId?: string): Promise<boolean> {
  return agreesDespite(({ groups }) => {
    const other = groups.find((group) => group.id !== ownId && isSameName(group.name, name));
    return (
      other && { title: t('editors.twice.group', other), message: t('editors.twice.groupHint') }
    );
  });
}

export function confirmSpouses(one: Person, other: Person): Promise<boolean> {
  return agreesDespite((copy) => {
    const marriages = [one, other].flatMap((person) => {
      const partner = partnerOf(person.id, copy);
      return partner && partner.id !== one.id && partner.id !== other.id
        ? t('editors.twice.married', { name: fullName(person), partner: fullName(partner) })
        : [];
    });
    return marriages.length > 0
      ? { title: t('editors.twice.spouse'), message: marriages.join(' ') }
      : undefined;
  });
}
