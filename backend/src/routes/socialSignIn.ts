import { PHONE_RETURN_URL, PHONE_STATE_PREFIX } from '@church-directory/core';
import type { FastifyRequest } from 'fastify';
import { languageOf } from '../plugins/language';
import { handOver } from '../plugins/sessionCookie';
import { Refusal } from '../refusal';
import { describeProvider, providerRefusal, reasonGiven } from '../services/auth/openIdProvider';
import { signInWithProvider } from '../services/auth/socialSignIn';
import type { Routes } from './routes';
import { signInLimit } from './signIn';

/** The user sees only that it failed. Most causes are in the settings, which the operator must hear. */
function logRefusal({ log }: FastifyRequest, error: unknown): void {
  if (error instanceof Refusal && error.statusCode < 500 && error.cause)
    log.warn({ err: error.cause }, error.code);
}

export const socialSignInRoutes: Routes = (route, context) => {
  route('GET /auth/social', () => describeProvider(context), signInLimit);

  // Only passes the code on: it is of no use without the verifier that the app kept.
  route(
    'GET /auth/social/return',
    (request, reply) => {
      const { error, error_description: description, ...answer } = request.query;
      if (error)
        logRefusal(request, providerRefusal('social_refused', reasonGiven(error, description)));
      const app = answer.state?.startsWith(PHONE_STATE_PREFIX) ? PHONE_RETURN_URL : '/sign-in';
      reply.status(302).header('location', `${app}?${new URLSearchParams(answer).toString()}`);
    },
    signInLimit,
  );

  route(
    'POST /auth/social',
    async (request, reply) => {
      try {
        const tokens = await signInWithProvider(context, request.body, languageOf(request));
        return handOver(reply, context.config, tokens);
      } catch (error) {
        logRefusal(request, error);
        throw error;
      }
    },
    signInLimit,
  );
};
