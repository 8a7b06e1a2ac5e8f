import type { HideableField, User } from '@church-directory/core';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { sessionIdOf } from './sessions';

/** Whoever is signed in, as the database knows them at this request. */
export interface Caller extends User {
  church: CallerChurch | null;
  hiddenFields: HideableField[];
  followedPersonIds: string[];
}

export interface CallerChurch {
  id: string;
  name: string;
  timeZone: string;
  joinCode: string;
  /** Milliseconds since 1970. */
  stamp: number;
  resetStamp: number;
}

/** An active user of a church, admins included. */
export interface Member extends Caller {
  churchId: string;
  church: CallerChurch;
}

export function isMember(caller: Caller): caller is Member {
  return caller.status === 'active' && caller.church !== null;
}

/** One query, which is also all that a sync with nothing new needs. */
export async function identifyCaller(context: Context, accessToken: string): Promise<Caller> {
  const sessionId = await sessionIdOf(context, accessToken);
  if (!sessionId) throw new Refusal('signed_out');
  const [row] = await context.db.$queryRaw<
    { caller: Caller | null }[]
  >`SELECT caller_of(${sessionId}) AS caller`;
  if (!row?.caller) throw new Refusal('signed_out');
  return row.caller;
}
