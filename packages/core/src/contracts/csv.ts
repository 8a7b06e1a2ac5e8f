import { z } from 'zod';
import { personDetailFields } from '../personFields';
import type { Endpoints } from './endpoint';
import { idField } from './fields';

export const IMPORT_LIMITS = {
  rows: 5000,
  bytes: 2 * 1024 * 1024,
  columns: 500,
  statuses: 50,
} as const;

/** What a column of a file can hold. Several columns may hold the same. */
export const columnKinds = [
  ...personDetailFields,
  'fullName',
  'suffix',
  'mobile',
  'city',
  'region',
  'postalCode',
  'country',
  'family',
  'familyId',
  'role',
  'spouse',
  'spouseLastName',
  'spouseEmail',
  'spousePhone',
  'spouseBirthday',
  'children',
  'groups',
  'status',
  'deceased',
  'unlisted',
  'listed',
  'privateFields',
  'remarks',
  'id',
] as const;
export type ColumnKind = (typeof columnKinds)[number];

/** One entry for each column of the file, in order; `null` leaves the column out. */
export const columnMapping = z.array(z.enum(columnKinds).nullable()).max(IMPORT_LIMITS.columns);
export type ColumnMapping = z.infer<typeof columnMapping>;

export const dateOrders = ['mdy', 'dmy', 'ymd'] as const;
export type DateOrder = (typeof dateOrders)[number];

/** What spreadsheets write when not told to use UTF-8: Windows by region, and the Mac. */
export const oldEncodings = [
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'cp949',
] as const;
export type OldEncoding = (typeof oldEncodings)[number];

const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('invalid');
    return z.NEVER;
  }
});

/** The parts of a multipart form. What is left out is as in the last import with these headers. */
export const importPreviewRequest = z.object({
  file: z
    .custom<Uint8Array>((part) => part instanceof Uint8Array, { error: 'required' })
    .meta({ type: 'string', format: 'binary' }),
  mapping: jsonText.pipe(columnMapping).optional(),
  dateOrder: z.enum(dateOrders).optional(),
  encoding: z.enum(oldEncodings).optional(),
  /** Of the preview's `statuses`, those whose people come in archived. */
  archivedStatuses: jsonText
    .pipe(z.array(z.string().max(100)).max(IMPORT_LIMITS.statuses))
    .optional(),
  /** Imports a row that has a faulty cell without that cell. It is never remembered. */
  omitFaultyCells: z.stringbool().optional(),
});
export type ImportPreviewRequest = z.infer<typeof importPreviewRequest>;

export const importedFields = [
  ...personDetailFields,
  'family',
  'relatives',
  'groups',
  'status',
  'privateFields',
  'unlisted',
] as const;
export type ImportedField = (typeof importedFields)[number];

export const importActions = ['error', 'choice', 'update', 'create', 'unchanged'] as const;
export type ImportAction = (typeof importActions)[number];

const importChange = z.object({
  field: z.enum(importedFields),
  before: z.string().nullable(),
  after: z.string(),
});
export type ImportChange = z.infer<typeof importChange>;

/** Why a row waits for a choice. */
export const importDoubts = ['sameEmail', 'sameName', 'similar', 'changed', 'erased'] as const;
export type ImportDoubt = (typeof importDoubts)[number];

const rowRemark = z.object({
  code: z.string(),
  column: z.string().optional(),
  value: z.string().optional(),
  message: z.string(),
});

/** One person of the file. A row that holds a household gives several, with the same `line`. */
const importRow = z.object({
  /** The row's number in a spreadsheet. */
  line: z.number(),
  /** What `choices` calls them: the line, or `7.1`, `7.2` where it holds several people. */
  key: z.string(),
  action: z.enum(importActions),
  doubt: z.enum(importDoubts).optional(),
  /** What the row says. A blank or faulty cell is absent. */
  person: z.partialRecord(z.enum(importedFields), z.string()),
  /** The id of one of the preview's `households`. */
  household: z.string().optional(),
  errors: z.array(rowRemark),
  /** What does not stop the row, such as a cell that is not applied. */
  notes: z.array(rowRemark).optional(),
  /** The person in the directory that the row updates, or would if the admin chose so, and how. */
  existing: z
    .object({
      id: z.string(),
      name: z.string(),
      /** Their address, birthday and e-mail, on a row that waits for a choice. */
      details: z.partialRecord(z.enum(importedFields), z.string()).optional(),
      changes: z.array(importChange),
      /** These would take back a change made in the app, so only `overwrite` applies them. */
      heldBack: z.array(importChange).optional(),
    })
    .optional(),
});
export type ImportRow = z.infer<typeof importRow>;

/** A date that reads in several ways, and what each order would make of it. */
const dateQuestion = z.object({
  line: z.number(),
  value: z.string(),
  readings: z.array(z.object({ order: z.enum(dateOrders), date: z.string() })),
});
export type DateQuestion = z.infer<typeof dateQuestion>;

/** Some of the file's words, as each encoding reads them. */
const encodingQuestion = z.array(z.object({ encoding: z.enum(oldEncodings), sample: z.string() }));
export type EncodingQuestion = z.infer<typeof encodingQuestion>;

export const importPreview = z.object({
  id: z.string(),
  columns: z.array(z.object({ header: z.string(), samples: z.array(z.string()) })),
  mapping: columnMapping,
  /** Set when the file cannot tell day from month. Until `dateOrder` is sent, such rows are errors. */
  dateQuestion: dateQuestion.nullable(),
  /** Set when the file is not Unicode. Until `encoding` is sent, it is read as Windows-1252. */
  encodingQuestion: encodingQuestion.nullable(),
  /** The answers in force, whether sent or remembered. */
  answers: z.object({
    dateOrder: z.enum(dateOrders).optional(),
    encoding: z.enum(oldEncodings).optional(),
  }),
  /** Whether any of the mapping or the answers comes from an earlier import. */
  isRemembered: z.boolean(),
  /** Statuses such as Visitor, which are listed unless they are sent as `archivedStatuses`. */
  statuses: z.array(z.object({ status: z.string(), people: z.number(), isArchived: z.boolean() })),
  /** How many people `omitFaultyCells` would let in. */
  mendable: z.number(),
  households: z.array(z.object({ id: z.string(), name: z.string(), isNew: z.boolean() })),
  newGroups: z.array(z.string()),
  rows: z.array(importRow),
});
export type ImportPreview = z.infer<typeof importPreview>;

const importChoice = z.enum(['update', 'add', 'overwrite', 'skip']);
export type ImportChoice = z.infer<typeof importChoice>;

export const importCommitRequest = z.strictObject({
  id: idField,
  /** By `key`, or by `line` for everyone on it. */
  choices: z.record(z.string().regex(/^\d{1,8}(\.\d{1,4})?$/), importChoice).optional(),
});
export type ImportCommitRequest = z.infer<typeof importCommitRequest>;
export type ImportChoices = NonNullable<ImportCommitRequest['choices']>;

export const importCounts = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  skipped: z.number(),
});
export type ImportCounts = z.infer<typeof importCounts>;

const latestImport = z.object({ id: z.string(), churchTime: z.string(), counts: importCounts });
export type LatestImport = z.infer<typeof latestImport>;

const undoneImport = z.object({
  removed: z.number(),
  restored: z.number(),
  /** What has changed since the import, and so stays as it is. */
  kept: z.array(
    z.object({ kind: z.enum(['person', 'family', 'group']), id: z.string(), name: z.string() }),
  ),
});
export type UndoneImport = z.infer<typeof undoneImport>;

export const csvEndpoints = {
  'POST /admin/import/preview': { form: importPreviewRequest, reply: importPreview },
  'POST /admin/import/commit': {
    body: importCommitRequest,
    isRepeatable: true,
    reply: importCounts,
  },
  'GET /admin/import/latest': { reply: z.object({ latest: latestImport.nullable() }) },
  'POST /admin/import/undo': {
    body: z.strictObject({ id: idField }),
    isRepeatable: true,
    reply: undoneImport,
  },
  'GET /admin/export.csv': { file: 'text/csv; charset=utf-8' },
} satisfies Endpoints;
