import type { Family, Me, Person } from '@church-directory/core';
import { useCopy } from '@/hooks/useCopy';
import { useMe } from '@/hooks/useMe';
import { useIsOnline } from '@/stores/connection';
import { findById } from '@/stores/copy/lookups';

interface OwnRecord {
  /** From the server, with hidden fields; or else from the local copy, without them. */
  person: Person | undefined;
  family: Family | undefined;
  me: Me | undefined;
  /** The server's fuller record is on its way. */
  isLoading: boolean;
  isFromCopy: boolean;
}

export function useOwnRecord(): OwnRecord {
  const { data: me, isFetching } = useMe();
  const isOnline = useIsOnline();
  const copied = useCopy(({ people, viewer }) => findById(people, viewer.personId));
  const fetched = me?.person;
  const isFromCopy = !!copied && !(fetched?.id === copied.id && fetched.version >= copied.version);
  const person = isFromCopy ? copied : copied && (fetched ?? undefined);
  const family = useCopy(({ families }) => findById(families, person?.familyId));
  return { person, family, me, isLoading: isFromCopy && isFetching && isOnline, isFromCopy };
}
