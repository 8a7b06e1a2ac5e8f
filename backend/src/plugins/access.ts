import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { identifyCaller, isMember, type Caller, type Member } from '../services/auth/caller';

export type AccessLevel = 'signedIn' | 'members' | 'admins';

const callers = new WeakMap<FastifyRequest, Caller>();

/** An `onRequest` hook, so a stranger is turned away before their body is read. */
export function admitOnly(
  access: AccessLevel,
  context: Context,
): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new Refusal('signed_out');
    const caller = await identifyCaller(context, token);
    if (access !== 'signedIn' && !isMember(caller)) throw new Refusal('members_only');
    if (access === 'admins' && caller.role !== 'admin') throw new Refusal('admins_only');
    callers.set(request, caller);
  };
}

export function callerOf(request: FastifyRequest): Caller {
  const caller = callers.get(request);
  if (!caller) throw new Refusal('signed_out');
  return caller;
}

export function memberOf(request: FastifyRequest): Member {
  const caller = callerOf(request);
  if (!isMember(caller)) throw new Refusal('members_only');
  return caller;
}
