import type { Inbox } from '@church-directory/core';
import { useQuery } from '@tanstack/react-query';
import { inboxQuery } from '@/api/inbox';
import { useIsAdmin } from './useCopy';

function countOf({ applications, changeRequests, deletionRequests }: Inbox): number {
  return applications.length + changeRequests.length + deletionRequests.length;
}

/** Every request moves the church's stamp, and a sync that sees it move refetches this. */
export function useInboxCount(): number {
  const isAdmin = useIsAdmin();
  const { data } = useQuery({ ...inboxQuery, select: countOf, enabled: isAdmin });
  return (isAdmin && data) || 0;
}
