import type { FastifyInstance } from 'fastify';
import { accessFingerprint, saveAccessChanges } from '../backup/accessChanges';
import type { Context } from '../context';

/** What a request withdrew is in the data folder before the caller hears that it is done. */
export function saveAccessChangesBeforeReplying(app: FastifyInstance, context: Context): void {
  let saved: string | null = null;

  async function saveIfChanged(): Promise<void> {
    const fingerprint = await accessFingerprint(context.db);
    if (fingerprint === saved) return;
    await saveAccessChanges(context);
    saved = fingerprint;
  }

  app.addHook('onSend', (request, reply, _payload, done) => {
    if (request.method === 'GET' || reply.statusCode >= 400) return done();
    // The write itself is committed, so its caller is not told that it failed. A job tries again.
    void saveIfChanged()
      .catch((err: unknown) => request.log.error({ err }, 'Access changes could not be saved'))
      .then(() => done());
  });
}
