import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import type { Context } from './context';
import { saveAccessChangesBeforeReplying } from './plugins/accessChanges';
import { refuseConnection, replyWithError, useErrorFormat } from './plugins/errors';
import { useSchemas } from './plugins/schemas';
import { useSecurityHeaders } from './plugins/security';
import { serveWebApp } from './plugins/webApp';
import { registerRoutes } from './routes';

/** The whole HTTP side, not yet listening. */
export async function createApp(
  context: Context,
  logger: FastifyServerOptions['logger'] = false,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.config.trustProxy,
    frameworkErrors: replyWithError,
    clientErrorHandler: refuseConnection,
    requestTimeout: 120_000,
    // A request that arrives while the server stops is still answered, on a closing connection.
    return503OnClosing: false,
  });
  useErrorFormat(app);
  await useSchemas(app);
  await useSecurityHeaders(app, context.config);
  await app.register(cookie);
  await app.register(multipart);
  await app.register(rateLimit, { global: false });
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 2 },
  });
  saveAccessChangesBeforeReplying(app, context);
  await registerRoutes(app, context);
  await serveWebApp(app);
  return app;
}
