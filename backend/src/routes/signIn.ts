import {
  codeAnswer,
  codeRequest,
  refreshRequest,
  setupRequest,
  signInOptions,
  tokensReply,
} from '@church-directory/core';
import { z } from 'zod';
import { languageOf } from '../plugins/language';
import { dropCookie, handOver, refreshTokenOf } from '../plugins/sessionCookie';
import { describeSignIn, setUpFirstChurch } from '../services/church/churches';
import { endSession, refreshSession } from '../services/auth/sessions';
import { sendSignInCode, signInWithCode } from '../services/auth/signInCodes';
import type { Routes } from './routes';

/** Per address and route, with room for a whole congregation on one Wi-Fi. */
export const signInLimit = { rateLimit: { max: 1000, timeWindow: '10 minutes' } };

export const signInRoutes: Routes = (api, context) => {
  const tokens = { security: [], response: { 200: tokensReply } };

  api.get('/auth/options', { schema: { security: [], response: { 200: signInOptions } } }, () =>
    describeSignIn(context),
  );

  api.post(
    '/auth/setup',
    { config: signInLimit, schema: { ...tokens, body: setupRequest } },
    async (request, reply) =>
      handOver(
        reply,
        context.config,
        await setUpFirstChurch(context, request.body, languageOf(request)),
      ),
  );

  api.post(
    '/auth/otp/request',
    {
      config: signInLimit,
      schema: {
        security: [],
        body: codeRequest,
        response: { 200: z.object({ sent: z.literal(true) }) },
      },
    },
    async (request) => {
      await sendSignInCode(context, request.body.email, languageOf(request));
      return { sent: true } as const;
    },
  );

  api.post(
    '/auth/otp/verify',
    { config: signInLimit, schema: { ...tokens, body: codeAnswer } },
    async (request, reply) =>
      handOver(
        reply,
        context.config,
        await signInWithCode(context, request.body, languageOf(request)),
      ),
  );

  api.post(
    '/auth/refresh',
    { schema: { ...tokens, body: refreshRequest } },
    async (request, reply) => {
      const refreshToken = refreshTokenOf(request, request.body);
      const accessToken = await refreshSession(context, refreshToken);
      // A browser's cookie, like the session, lasts from its last use.
      handOver(reply, context.config, { accessToken, refreshToken });
      return { accessToken };
    },
  );

  api.post(
    '/auth/sign-out',
    { schema: { security: [], body: refreshRequest } },
    async (request, reply) => {
      await endSession(context, refreshTokenOf(request, request.body));
      dropCookie(reply);
      return reply.status(204).send();
    },
  );
};
