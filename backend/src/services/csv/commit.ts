import {
  fullName,
  type ImportChoices,
  type ImportCommitRequest,
  type ImportCounts,
} from '@church-directory/core';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import type { Member } from '../auth/caller';
import { writeAsAdmin, type ChurchWrite, type LogDraft } from '../write/churchWrite';
import { applyEffects } from './apply';
import { readDirectory } from './directory';
import { fingerprintOf, planImport, type Effect, type Step, type Update } from './planning/plan';
import type { StoredPreview } from './preview';

/** A failed commit rolls back, which puts the preview back too. */
async function takePreview({ tx, churchId }: ChurchWrite, id: string): Promise<StoredPreview> {
  const [taken] = await tx.$queryRaw<{ plan: string }[]>`
    DELETE FROM "ImportPreview" WHERE "id" = ${id} AND "churchId" = ${churchId}
    RETURNING "plan"::text`;
  if (taken) return JSON.parse(taken.plan) as StoredPreview;
  const wasImported = await tx.actionLog.count({
    where: { churchId, entity: 'directory', action: 'import', entityId: id },
  });
  throw new Refusal(wasImported ? 'import_done' : 'import_expired');
}

function decide(plan: Step[], choices: ImportChoices): { creates: Effect[]; updates: Update[] } {
  const creates: Effect[] = [];
  const updates: Update[] = [];
  const lines = new Map<string, number>();
  for (const { entry, action, create, update } of plan) {
    const choice = choices[entry.line] ?? (action === 'create' ? 'add' : undefined);
    if (update && (!create || choice === 'update')) {
      const first = lines.get(update.person.id);
      if (first) {
        const values = { first, second: entry.line, name: fullName(update.person) };
        throw new Refusal('import_same_person', { values });
      }
      lines.set(update.person.id, entry.line);
      updates.push(update);
    } else if (create && (choice === 'add' || !update)) creates.push(create);
  }
  return { creates, updates };
}

/** Archiving and restoring write entries of their own. */
function logUpdate({ person, family, changes }: Update): LogDraft[] {
  const edits = changes.filter(({ field }) => field !== 'status');
  if (edits.length === 0) return [];
  return [
    {
      action: 'update',
      entity: 'person',
      entityId: person.id,
      label: fullName(person),
      before: Object.fromEntries(edits.map(({ field, before }) => [field, before])),
      after: Object.fromEntries(edits.map(({ field, after }) => [field, after])),
      about: family ? [family.id, person.familyId ?? []].flat() : [],
    },
  ];
}

export function commitImport(
  context: Context,
  admin: Member,
  { id, choices = {} }: ImportCommitRequest,
): Promise<ImportCounts> {
  return writeAsAdmin(context, admin, async (write) => {
    const preview = await takePreview(write, id);
    const plan = planImport(preview, await readDirectory(write));
    if (fingerprintOf(plan) !== preview.fingerprint) throw new Refusal('import_stale');

    const { creates, updates: matched } = decide(plan, choices);
    const updates = matched.filter(({ changes }) => changes.length > 0);
    const statusLog = await applyEffects(write, creates, updates);
    const counts = {
      created: creates.length,
      updated: updates.length,
      unchanged: matched.length - updates.length,
      skipped: plan.length - creates.length - matched.length,
    };
    const summary: LogDraft = {
      action: 'import',
      entity: 'directory',
      entityId: id,
      after: counts,
    };
    return { result: counts, log: [...updates.flatMap(logUpdate), ...statusLog, summary] };
  });
}
