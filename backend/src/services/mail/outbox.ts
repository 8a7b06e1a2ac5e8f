import { existsSync } from 'node:fs';
import { readdir, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../context';
import { outboxFolder } from '../../mailer';

const erasuresSeen = new WeakMap<Context, number>();

async function isStillKnown({ db }: Context, email: string): Promise<boolean> {
  const where = { where: { email } };
  return (await db.user.count(where)) > 0 || (await db.person.count(where)) > 0;
}

/**
 * An erasure keeps no address to look for. So after one, all earlier mail in the outbox goes, unless
 * its address still belongs to a user or a listed person.
 */
export async function clearErasedFromOutbox(context: Context): Promise<void> {
  const folder = outboxFolder(context.config);
  if (!existsSync(folder)) return;
  const erasures = await context.db.erasure.aggregate({ _count: true, _max: { at: true } });
  const latest = erasures._max.at;
  if (!latest || erasuresSeen.get(context) === erasures._count) return;
  for (const name of await readdir(folder)) {
    const file = join(folder, name);
    if (!name.endsWith('.eml') || (await stat(file)).mtime > latest) continue;
    const email = /^To:\s+<?([^\s>]+)/m.exec(await readFile(file, 'utf8'))?.[1];
    if (email && !(await isStillKnown(context, email))) await rm(file, { force: true });
  }
  erasuresSeen.set(context, erasures._count);
}
