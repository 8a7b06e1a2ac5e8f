import type { Me } from '@church-directory/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { meQuery } from '@/stores/session/session';

/** The user's own record and requests. It needs a connection and is never stored. */
export function useMe(): UseQueryResult<Me> {
  return useQuery(meQuery);
}
