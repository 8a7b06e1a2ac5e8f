import type { FastifyRequest } from 'fastify';
import { languageOf } from '../plugins/language';
import { dropCookie, handOver, refreshTokenOf } from '../plugins/sessionCookie';
import { describeSignIn, setUpFirstChurch } from '../services/church/churches';
import { endSession, refreshSession } from '../services/auth/sessions';
import { sendSignInCode } from '../services/auth/codeMail';
import { signInWithCode } from '../services/auth/signIn';
import type { Routes } from './routes';

/** Behind a proxy that forwards no address, every caller looks like this, and one would block all. */
const isThisMachine = ({ ip }: FastifyRequest): boolean => /^(::1$|(::ffff:)?127\.)/.test(ip);

/** Per address and route, with room for a whole congregation on one Wi-Fi. */
export const signInLimit = {
  config: { rateLimit: { max: 1000, timeWindow: '1 minute', allowList: isThisMachine } },
};

export const signInRoutes: Routes = (route, context) => {
  route('GET /auth/options', () => describeSignIn(context));

  route(
    'POST /auth/setup',
    async (request, reply) =>
      handOver(
        reply,
        context.config,
        await setUpFirstChurch(context, request.body, languageOf(request)),
      ),
    signInLimit,
  );

  route(
    'POST /auth/otp/request',
    (request) =>
      sendSignInCode(
        context,
        { email: request.body.email, ip: request.ip, language: languageOf(request) },
        (err) => request.log.error({ err }, 'A sign-in code could not be mailed'),
      ),
    signInLimit,
  );

  route(
    'POST /auth/otp/verify',
    async (request, reply) =>
      handOver(
        reply,
        context.config,
        await signInWithCode(context, request.body, languageOf(request)),
      ),
    signInLimit,
  );

  route('POST /auth/refresh', async (request, reply) => {
    const refreshToken = refreshTokenOf(request, request.body);
    const accessToken = await refreshSession(context, refreshToken);
    // A browser's cookie, like the session, lasts from its last use.
    handOver(reply, context.config, { accessToken, refreshToken });
    return { accessToken };
  });

  route('POST /auth/sign-out', async (request, reply) => {
    await endSession(context, refreshTokenOf(request, request.body));
    dropCookie(reply);
  });
};
