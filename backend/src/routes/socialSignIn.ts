import { PHONE_RETURN_URL, PHONE_STATE_PREFIX } from '@church-directory/core';
import { languageOf } from '../plugins/language';
import { handOver } from '../plugins/sessionCookie';
import { describeProvider } from '../services/auth/openIdProvider';
import { signInWithProvider } from '../services/auth/socialSignIn';
import type { Routes } from './routes';
import { signInLimit } from './signIn';

export const socialSignInRoutes: Routes = (route, context) => {
  route('GET /auth/social', () => describeProvider(context), signInLimit);

  // Only passes the code on: it is of no use without the verifier that the app kept.
  route('GET /auth/social/return', (request, reply) => {
    const app = request.query.state?.startsWith(PHONE_STATE_PREFIX) ? PHONE_RETURN_URL : '/sign-in';
    reply.status(302).header('location', `${app}?${new URLSearchParams(request.query).toString()}`);
  });

  route(
    'POST /auth/social',
    async (request, reply) =>
      handOver(
        reply,
        context.config,
        await signInWithProvider(context, request.body, languageOf(request)),
      ),
    signInLimit,
  );
};
