import { fullName, type ImportCommitRequest, type ImportCounts } from '@church-directory/core';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import type { Member } from '../auth/caller';
import { writeAsAdmin, type ChurchWrite, type LogDraft } from '../write/churchWrite';
import { applySteps, type Applied } from './apply';
import { readDirectory } from './directory';
import { readImports, recordImport, replacedBy } from './journal';
import { rememberLayout } from './layouts';
import { memoryAfter } from './planning/memory';
import { fingerprintOf, planImport, type Step, type Update } from './planning/plan';
import type { StoredPreview } from './preview';

/** A failed commit rolls back, which puts the preview back too. */
async function takePreview(
  { tx, churchId }: ChurchWrite,
  id: string,
): Promise<StoredPreview | undefined> {
  const [taken] = await tx.$queryRaw<{ plan: string }[]>`
    DELETE FROM "ImportPreview" WHERE "id" = ${id} AND "churchId" = ${churchId}
    RETURNING "plan"::text`;
  return taken && (JSON.parse(taken.plan) as StoredPreview);
}

/** A commit that is sent again under its key gets its counts; any other is refused. */
async function earlierCounts(
  { tx, churchId }: ChurchWrite,
  id: string,
  key?: string,
): Promise<ImportCounts> {
  const earlier = (await readImports(tx, churchId)).find((record) => record.id === id);
  if (earlier && earlier.idempotencyKey === key) return earlier.counts;
  const wasImported = await tx.actionLog.count({
    where: { churchId, entity: 'directory', action: 'import', entityId: id },
  });
  throw new Refusal(wasImported ? 'import_done' : 'import_expired');
}

/** Archiving and restoring write entries of their own. */
function logUpdate(
  { person, family, relations, changes }: Update,
  ids: Applied['ids'],
): LogDraft[] {
  const edits = changes.filter(({ field }) => field !== 'status');
  if (edits.length === 0) return [];
  const valuesAt = (side: 'before' | 'after') =>
    Object.fromEntries(
      edits.map((edit) => [
        edit.field,
        edit.field === 'unlisted' ? side === 'after' : edit[side] || null,
      ]),
    );
  const familyIds = family ? [family.id, person.familyId ?? []].flat() : [];
  return [
    {
      action: 'update',
      entity: 'person',
      entityId: person.id,
      label: fullName(person),
      before: valuesAt('before'),
      after: valuesAt('after'),
      about: [...familyIds, ...relations.flatMap(({ relative }) => ids.get(relative) ?? [])],
    },
  ];
}

export function commitImport(
  context: Context,
  admin: Member,
  { id, choices = {} }: ImportCommitRequest,
  idempotencyKey?: string,
): Promise<ImportCounts> {
  return writeAsAdmin(context, admin, async (write) => {
    const preview = await takePreview(write, id);
    if (!preview) return { result: await earlierCounts(write, id, idempotencyKey), log: [] };
    const { list, memory, headersHash } = preview;
    const source = { ...list, ...memory };
    const directory = await readDirectory(write);
    const previewed = planImport(source, directory, write.today);
    if (fingerprintOf(previewed) !== preview.fingerprint) throw new Refusal('import_stale');

    // Who a row is about decides households and relations too, so choices take a new plan.
    const plan =
      Object.keys(choices).length > 0
        ? planImport(source, directory, write.today, choices)
        : previewed;
    const stepsTo = (wanted: Step['action']) =>
      plan.filter(({ action, match }) => action === wanted && !match.isLeftOut);
    const [creates, changes, unchanged] = [
      stepsTo('create'),
      stepsTo('update'),
      stepsTo('unchanged'),
    ];
    const { ids, added, log } = await applySteps(write, [...creates, ...changes]);
    const counts = {
      created: creates.length,
      updated: changes.length,
      unchanged: unchanged.length,
      skipped: plan.length - ids.size - unchanged.length,
    };

    const updates = changes.flatMap(({ update }) => update ?? []);
    const suspended = new Map(
      log.flatMap(({ entity, entityId, about }) =>
        entity === 'user' ? [[about?.[0], entityId]] : [],
      ),
    );
    const replaced = updates.map((update) => ({
      personId: update.person.id,
      before: {
        ...replacedBy(update, directory, ids),
        suspendedUserId: suspended.get(update.person.id),
      },
    }));
    await recordImport(
      write,
      { id, idempotencyKey: idempotencyKey ?? null, counts, added },
      replaced,
    );
    await rememberLayout(write, headersHash, memoryAfter(plan, memory, directory, added.families));

    const summary: LogDraft = {
      action: 'import',
      entity: 'directory',
      entityId: id,
      after: counts,
      about: [...ids.values()],
    };
    return {
      result: counts,
      log: [...updates.flatMap((update) => logUpdate(update, ids)), ...log, summary],
    };
  });
}
