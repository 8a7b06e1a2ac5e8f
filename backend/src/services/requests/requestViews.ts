import type { Application, ChangeRequest, DeletionRequest } from '@church-directory/core';
import type {
  Application as ApplicationRow,
  ChangeRequest as ChangeRequestRow,
  DeletionRequest as DeletionRequestRow,
} from '../../generated/client';

/** The statuses of a change request that still awaits a decision. */
export const UNDECIDED: ChangeRequest['status'][] = ['pending', 'stale'];

function decisionOf(row: ApplicationRow | ChangeRequestRow) {
  return {
    reason: row.reason,
    createdAt: row.createdAt.toISOString(),
    decidedBy: row.decidedBy,
    decidedAt: row.decidedAt?.toISOString() ?? null,
  };
}

export function viewApplication(row: ApplicationRow): Application {
  const { id, userId, name, phone, message, status } = row;
  return { id, userId, name, phone, message, status, ...decisionOf(row) };
}

export function viewChangeRequest(row: ChangeRequestRow): ChangeRequest {
  const { id, personId, requestedBy, baseVersion, familyId, status } = row;
  const changes = row.changes as ChangeRequest['changes'];
  return { id, personId, requestedBy, changes, baseVersion, familyId, status, ...decisionOf(row) };
}

export function viewDeletionRequest(
  { id, status, createdAt }: Omit<DeletionRequestRow, 'churchId' | 'userId'>,
  userId: string,
): DeletionRequest {
  return { id, userId, status, createdAt: createdAt.toISOString() };
}
