import type { Family, Me, Person } from '@church-directory/core';
import { useCopy, useViewer } from '@/hooks/useCopy';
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
  const { personId } = useViewer();
  // An unlisted member is in no copy, their own included.
  const copied = useCopy(({ people }) => findById(people, personId));
  const fetched = me?.person?.id === personId ? me.person : undefined;
  const isFromCopy = !!copied && !(fetched && fetched.version >= copied.version);
  const person = isFromCopy ? copied : fetched;
  const copiedFamily = useCopy(({ families }) => findById(families, person?.familyId));
  const family = isFromCopy ? copiedFamily : (me?.family ?? undefined);
  return { person, family, me, isLoading: isFromCopy && isFetching && isOnline, isFromCopy };
}
