import type { Approval, Decision } from '@church-directory/core';
import type { ChurchWrite, Logged } from '../../write/churchWrite';

/** A write by the admin who decides. */
export interface DecidingWrite extends ChurchWrite {
  adminId: string;
}

/** What every kind of request in the Inbox can have done to it. */
export interface Undecided {
  approve(approval: Approval): Promise<Logged<Omit<Decision, 'id'> | 'stale'>>;
  reject(reason: string): Promise<Logged<'rejected'>>;
}

/** Answers `null` for an id of another kind, and refuses one that is already decided. */
export type FindUndecided = (write: DecidingWrite, id: string) => Promise<Undecided | null>;

export function decidedIn({ adminId, now }: DecidingWrite): { decidedBy: string; decidedAt: Date } {
  return { decidedBy: adminId, decidedAt: now };
}
