import type { Me } from '@church-directory/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/stores/queryClient';
import { meQuery } from '@/stores/session/session';

/** The user's own record and requests. It needs a connection and is never stored. */
export function useMe(): UseQueryResult<Me> {
  return useQuery(meQuery);
}

/** Shows what a write has done, even if the refresh after it fails. */
export function amendMe(changed: Partial<Me>): void {
  queryClient.setQueryData<Me>(meQuery.queryKey, (me) => me && { ...me, ...changed });
}
