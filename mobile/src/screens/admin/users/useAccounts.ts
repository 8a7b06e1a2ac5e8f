import {
  findPeople,
  fullName,
  type Account,
  type Found,
  type Person,
} from '@church-directory/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchAccounts } from '@/api/admin';
import { joinFound, mapFound } from '@/components/directory/listed';
import { useCopy } from '@/hooks/useCopy';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { findById } from '@/stores/copy/lookups';

export interface NamedAccount extends Account {
  person: Person | undefined;
  /** The person's name, or else the address. */
  name: string;
}

export function useAccounts(): UseQueryResult<Account[]> {
  return useQuery({ queryKey: ['admin', 'users'], queryFn: fetchAccounts });
}

/** A person has one account at most, so no other can be linked to these. */
export function linkedPeople(accounts: readonly Account[] = []): string[] {
  return accounts.flatMap(({ personId }) => personId ?? []);
}

/** Finds users by their person, as the directory does, and then by any part of their address. */
export function useAccountSearch(accounts: Account[]): (text: string) => Found<NamedAccount> {
  const people = useCopy((copy) => copy.people);
  const active = useSearchIndex();
  const archived = useSearchIndex('archived');
  return useMemo(() => {
    const named = accounts.map((account) => {
      const person = findById(people, account.personId);
      return { ...account, person, name: person ? fullName(person) : account.email };
    });
    const byPerson = new Map(named.map((account) => [account.personId, account]));
    return (text) => {
      const byName = mapFound(
        joinFound([active, archived].map((index) => findPeople(index, text))),
        (found) => found.flatMap(({ id }) => byPerson.get(id) ?? []),
      );
      const typed = text.trim().toLowerCase();
      const matches = new Set([
        ...byName.matches,
        ...named.filter(({ email }) => email.includes(typed)),
      ]);
      return {
        matches: [...matches],
        close: () =>
          typed.includes('@') ? [] : byName.close().filter((account) => !matches.has(account)),
      };
    };
  }, [accounts, people, active, archived]);
}
