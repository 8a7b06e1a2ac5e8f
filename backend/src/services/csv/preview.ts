import { randomUUID } from 'node:crypto';
import type {
  ColumnMapping,
  ImportPreview,
  ImportPreviewRequest,
  Language,
  OldEncoding,
} from '@church-directory/core';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import type { Member } from '../auth/caller';
import { writeAsAdmin, type ChurchWrite } from '../write/churchWrite';
import { describeColumns, describePlan } from './describe';
import { readDirectory } from './directory';
import { hashHeaders, recallLayout, type LayoutMemory } from './layouts';
import { fingerprintOf, planImport } from './planning/plan';
import { decodeText } from './reading/decode';
import { readEntries } from './reading/entries';
import type { EntryList } from './reading/entry';
import { guessMapping } from './reading/guessMapping';
import { readTable, type Table } from './reading/table';

/** The rows' mapped values, and a mark of the plan that the admin was shown for them. */
export interface StoredPreview {
  list: EntryList;
  fingerprint: string;
  headersHash: string;
  memory: LayoutMemory;
}

const PREVIEWS_KEPT = 3;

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

/** What was sent; else the guess, with the corrections that were remembered. */
function settleMapping(
  table: Table,
  sent: ColumnMapping | undefined,
  earlier: LayoutMemory['corrections'] = {},
) {
  const columns = table.headers.length;
  // Columns at the end that have no heading need no entry.
  if (sent && (sent.length > columns || table.headers.slice(sent.length).some(Boolean)))
    throw new Refusal('csv_mapping', { values: { columns } });
  const guess = guessMapping(table);
  const chosen: LayoutMemory['corrections'] = { ...earlier, ...sent };
  const mapping = guess.map((kind, at) => (at in chosen ? (chosen[at] ?? null) : kind));
  const corrected = [...mapping.entries()].filter(
    ([at, kind]) => kind !== guess[at] || kind === earlier[at],
  );
  return { mapping, corrections: Object.fromEntries(corrected) };
}

/** The file as a table, with what was remembered for its headers filled in. */
async function openFile({ db }: Context, { churchId }: Member, request: ImportPreviewRequest) {
  const read = (encoding?: OldEncoding) => {
    const { text, encodingQuestion } = decodeText(Buffer.from(request.file), encoding);
    return { table: readTable(text), encodingQuestion };
  };
  // Headers are known by their plain reading, since the encoding is among what is remembered.
  const plain = read();
  const headersHash = hashHeaders(plain.table.headers);
  const earlier = await recallLayout(db, churchId, headersHash);
  const { encodingQuestion } = plain;
  const encoding =
    request.encoding ??
    encodingQuestion?.find((offer) => offer.encoding === earlier?.encoding)?.encoding;
  const { table } = encodingQuestion && encoding ? read(encoding) : plain;

  const { mapping, corrections } = settleMapping(table, request.mapping, earlier?.corrections);
  return { table, mapping, corrections, encoding, encodingQuestion, headersHash, earlier };
}

export async function previewImport(
  context: Context,
  admin: Member,
  request: ImportPreviewRequest,
  language: Language,
): Promise<ImportPreview> {
  const { table, mapping, corrections, encoding, encodingQuestion, headersHash, earlier } =
    await openFile(context, admin, request);
  const answers = {
    dateOrder: request.dateOrder,
    formerDateOrder: earlier?.dateOrder,
    archivedStatuses: request.archivedStatuses ?? earlier?.archivedStatuses ?? [],
    omitFaultyCells: request.omitFaultyCells ?? false,
  };

  // Under the church's lock, so that an erasure cannot slip between reading and storing.
  const { id, plan, reading } = await writeAsAdmin(context, admin, async (write) => {
    const directory = await readDirectory(write);
    const { list, ...reading } = readEntries(table, mapping, answers, directory, write.today);
    const inFile = new Set(reading.statuses.map(({ status }) => status.toLowerCase()));
    const notInFile = earlier?.archivedStatuses.filter(
      (status) => !inFile.has(status.toLowerCase()),
    );
    const memory: LayoutMemory = {
      corrections,
      encoding: encoding ?? earlier?.encoding,
      dateOrder: reading.dateOrder ?? reading.evidentOrder ?? earlier?.dateOrder,
      archivedStatuses: [
        ...(notInFile ?? []),
        ...reading.statuses.flatMap(({ status, isArchived }) => (isArchived ? status : [])),
      ],
      households: earlier?.households ?? {},
      skippedNames: earlier?.skippedNames ?? [],
    };
    const plan = planImport({ ...list, ...memory }, directory, write.today);
    const id = await store(write, { list, fingerprint: fingerprintOf(plan), headersHash, memory });
    return { result: { id, plan, reading }, log: [] };
  });

  const { dateQuestion, dateOrder, statuses, mendable } = reading;
  return {
    id,
    columns: describeColumns(table),
    mapping,
    dateQuestion,
    encodingQuestion,
    answers: { dateOrder, encoding },
    isRemembered: earlier !== undefined,
    statuses,
    mendable,
    ...describePlan(plan, language),
  };
}
