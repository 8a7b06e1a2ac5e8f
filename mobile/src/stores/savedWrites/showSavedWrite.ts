import type { EndpointName } from '@church-directory/core';
import type { SavedWrite } from '@/api/client';
import { amendCopy, useSync } from '@/stores/copy/sync';
import { queryClient } from '@/stores/queryClient';
import { copyEffects } from './copyEffects';
import type { Effects } from './effects';
import {
  accountEffects,
  announcementEffects,
  inboxEffects,
  invitationEffects,
  meEffects,
  visibilityEffects,
} from './queryEffects';

/** For after the refresh that follows a write: whatever that failed to fetch is told by the write's reply. */
export async function showSavedWrite<Name extends EndpointName>(
  write: SavedWrite<Name>,
): Promise<void> {
  function showIn<Held>(queryKey: string[], effects: Effects<Held>) {
    const effect = effects[write.name];
    const query = queryClient.getQueryState<Held>(queryKey);
    if (effect && query?.data && query.isInvalidated)
      queryClient.setQueryData(queryKey, effect(query.data, write));
  }
  showIn(['me'], meEffects);
  showIn(['admin', 'inbox'], inboxEffects);
  showIn(['admin', 'users'], accountEffects);
  showIn(['admin', 'invitations'], invitationEffects);
  showIn(['admin', 'visibility'], visibilityEffects);
  showIn(['admin', 'announcements'], announcementEffects);

  const effect = copyEffects[write.name];
  if (effect && useSync.getState().error) await amendCopy((copy) => effect(copy, write));
}
