import { existsSync } from 'node:fs';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { WEB_APP_FOLDER } from '../paths';
import { Refusal } from '../refusal';

const HASHED_FILE = /[.-][0-9a-f]{32}\./;

function asksForPage(request: FastifyRequest): boolean {
  return request.method === 'GET' && (request.headers.accept?.includes('text/html') ?? false);
}

/** Serves the web build, and its one page at every address that the API does not use. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const isBuilt = existsSync(WEB_APP_FOLDER);
  if (isBuilt) {
    await app.register(staticFiles, {
      root: WEB_APP_FOLDER,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) =>
        void reply.header(
          'cache-control',
          HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (!isBuilt || !asksForPage(request)) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
