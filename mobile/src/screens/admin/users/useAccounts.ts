import { fullName, type Account, type Person } from '@church-directory/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchAccounts } from '@/api/admin';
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

/** Finds users by their person's name, in the directory's order, and then by any part of their address. */
export function useAccountSearch(accounts: Account[]): (text: string) => NamedAccount[] {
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
      const byName = [active, archived]
        .flatMap((index) => index.search(text).byName)
        .flatMap(({ id }) => byPerson.get(id) ?? []);
      const typed = text.trim().toLowerCase();
      return [...new Set([...byName, ...named.filter(({ email }) => email.includes(typed))])];
    };
  }, [accounts, people, active, archived]);
}
