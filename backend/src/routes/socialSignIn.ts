import {
  PHONE_RETURN_URL,
  PHONE_STATE_PREFIX,
  socialProof,
  socialProviderReply,
  socialReturn,
  tokensReply,
} from '@church-directory/core';
import { languageOf } from '../plugins/language';
import { handOver } from '../plugins/sessionCookie';
import { describeProvider } from '../services/auth/openIdProvider';
import { signInWithProvider } from '../services/auth/socialSignIn';
import type { Routes } from './routes';
import { signInLimit } from './signIn';

export const socialSignInRoutes: Routes = (api, context) => {
  api.get(
    '/auth/social',
    { config: signInLimit, schema: { security: [], response: { 200: socialProviderReply } } },
    () => describeProvider(context),
  );

  // Only passes the code on: it is of no use without the verifier that the app kept.
  api.get(
    '/auth/social/return',
    { schema: { security: [], querystring: socialReturn } },
    (request, reply) => {
      const app = request.query.state?.startsWith(PHONE_STATE_PREFIX)
        ? PHONE_RETURN_URL
        : '/sign-in';
      return reply.redirect(`${app}?${new URLSearchParams(request.query).toString()}`);
    },
  );

  api.post(
    '/auth/social',
    {
      config: signInLimit,
      schema: { security: [], body: socialProof, response: { 200: tokensReply } },
    },
    async (request, reply) =>
      handOver(
        reply,
        context.config,
        await signInWithProvider(context, request.body, languageOf(request)),
      ),
  );
};
