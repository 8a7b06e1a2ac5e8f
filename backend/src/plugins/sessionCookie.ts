import { COOKIE_SESSION_HEADER, SIGNED_IN_COOKIE, type Tokens } from '@church-directory/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../config';
import { SESSION_IDLE_MS } from '../services/auth/sessions';

const COOKIE = 'session';
const PATH = '/auth';

/** Another site cannot set this header, so it cannot make use of the cookie either. */
function usesCookie(request: FastifyRequest): boolean {
  return COOKIE_SESSION_HEADER in request.headers;
}

export function refreshTokenOf(request: FastifyRequest, body: { refreshToken?: string }): string {
  return (usesCookie(request) ? request.cookies[COOKIE] : body.refreshToken) ?? '';
}

/** Browsers have no secure store, so their refresh token goes where no script can read it. */
export function handOver(reply: FastifyReply, config: Config, tokens: Required<Tokens>): Tokens {
  if (!usesCookie(reply.request)) return tokens;
  const options = {
    sameSite: 'strict',
    secure: config.publicUrl.startsWith('https:'),
    maxAge: SESSION_IDLE_MS / 1000,
  } as const;
  reply.setCookie(COOKIE, tokens.refreshToken, { ...options, path: PATH, httpOnly: true });
  reply.setCookie(SIGNED_IN_COOKIE, '1', { ...options, path: '/' });
  return { accessToken: tokens.accessToken };
}

export function dropCookie(reply: FastifyReply): void {
  if (!usesCookie(reply.request)) return;
  reply.clearCookie(COOKIE, { path: PATH }).clearCookie(SIGNED_IN_COOKIE, { path: '/' });
}
