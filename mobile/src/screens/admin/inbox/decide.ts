import type { Approval, Inbox } from '@church-directory/core';
import { t } from 'i18next';
import { ApiError } from '@/api/ApiError';
import { approveRequest, inboxQuery, rejectRequest } from '@/api/inbox';
import { toast } from '@/components/ui/Toasts';
import { queryClient } from '@/stores/queryClient';

export type Pending<Kind extends keyof Inbox> = Inbox[Kind][number];

/** A refusal means that the Inbox on screen is behind: another admin was first, or a request went stale. */
async function catchUp(error: unknown): Promise<never> {
  if (error instanceof ApiError && !error.isTemporary)
    await queryClient.invalidateQueries({ queryKey: inboxQuery.queryKey });
  throw error;
}

export async function approve(id: string, approval: Approval = {}): Promise<void> {
  const { status } = await approveRequest(id, approval).catch(catchUp);
  toast(t(status === 'done' ? 'inbox.erased' : 'inbox.approved'));
}

export async function reject(id: string, reason: string): Promise<void> {
  await rejectRequest(id, reason).catch(catchUp);
  toast(t('inbox.rejected'));
}
