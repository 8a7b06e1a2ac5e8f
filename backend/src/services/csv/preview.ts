import { randomUUID } from 'node:crypto';
import {
  fullName,
  type ImportPreview,
  type ImportPreviewRequest,
  type ImportRow,
  type Language,
} from '@church-directory/core';
import type { Context } from '../../context';
import { explainRowProblem } from '../../i18n/rowProblems';
import { Refusal } from '../../refusal';
import type { Member } from '../auth/caller';
import { writeAsAdmin, type ChurchWrite } from '../write/churchWrite';
import { readDirectory } from './directory';
import { fingerprintOf, listGroups, planImport, type Step } from './planning/plan';
import { decodeText } from './reading/decode';
import { readEntries, type EntryList } from './reading/entries';
import { guessMapping } from './reading/guessMapping';
import { readTable, type Table } from './reading/table';

/** The rows' mapped values, and a mark of the plan that the admin was shown for them. */
export interface StoredPreview extends EntryList {
  fingerprint: string;
}

const PREVIEWS_KEPT = 3;
const SAMPLES = 3;

async function store({ tx, churchId }: ChurchWrite, preview: StoredPreview): Promise<string> {
  const id = randomUUID();
  await tx.$executeRaw`
    DELETE FROM "ImportPreview" WHERE "id" IN (
      SELECT "id" FROM "ImportPreview" WHERE "churchId" = ${churchId}
      ORDER BY "createdAt" DESC OFFSET ${PREVIEWS_KEPT - 1})`;
  // The church's stamp is this write's time, and unlike the clock it never repeats.
  await tx.$executeRaw`
    INSERT INTO "ImportPreview" ("id", "churchId", "plan", "createdAt")
    SELECT ${id}, "id", ${JSON.stringify(preview)}::json, "stamp" FROM "Church" WHERE "id" = ${churchId}`;
  return id;
}

function describeColumns({ headers, rows }: Table): ImportPreview['columns'] {
  return headers.map((header, column) => {
    const samples = new Set<string>();
    for (const { cells } of rows) {
      const cell = cells[column];
      if (cell && samples.add(cell.slice(0, 60)).size === SAMPLES) break;
    }
    return { header, samples: [...samples] };
  });
}

function describeStep({ entry, action, problems, update }: Step, language: Language): ImportRow {
  const { line, details, family, groups, status } = entry;
  return {
    line,
    action,
    person: { ...details, family, groups: groups && listGroups(groups), status },
    errors: problems.map((problem) => {
      const { code, column, value } = problem;
      return { code, column, value, message: explainRowProblem(problem, language) };
    }),
    existing: update && {
      id: update.person.id,
      name: fullName(update.person),
      changes: update.changes,
    },
  };
}

function newGroupsOf(plan: Step[]): string[] {
  const groups = plan.flatMap(({ create, update }) => (create ?? update)?.memberships ?? []);
  return [...new Set(groups.flatMap(({ group }) => (group.isNew ? group.name : [])))];
}

export async function previewImport(
  context: Context,
  admin: Member,
  { file, dateOrder, encoding, mapping: chosen }: ImportPreviewRequest,
  language: Language,
): Promise<ImportPreview> {
  const { text, encodingQuestion } = decodeText(Buffer.from(file), encoding);
  const table = readTable(text);
  const mapping = chosen ?? guessMapping(table);
  if (mapping.length !== table.headers.length)
    throw new Refusal('csv_mapping', { values: { columns: table.headers.length } });

  // Under the church's lock, so that an erasure cannot slip between reading and storing.
  const { id, plan, dateQuestion } = await writeAsAdmin(context, admin, async (write) => {
    const directory = await readDirectory(write);
    const groupNames = [...directory.groups.values()].map(({ name }) => name);
    const { dateQuestion, ...list } = readEntries(table, mapping, {
      today: write.today,
      dateOrder,
      groupNames,
    });
    const plan = planImport(list, directory);
    const id = await store(write, { ...list, fingerprint: fingerprintOf(plan) });
    return { result: { id, plan, dateQuestion }, log: [] };
  });
  return {
    id,
    columns: describeColumns(table),
    mapping,
    dateQuestion,
    encodingQuestion,
    newGroups: newGroupsOf(plan),
    rows: plan.map((step) => describeStep(step, language)),
  };
}
