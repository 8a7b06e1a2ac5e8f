import { z } from 'zod';
import { personDetailFields } from '../personFields';
import type { Endpoints } from './endpoint';
import { idField } from './fields';

export const IMPORT_LIMITS = { rows: 5000, bytes: 2 * 1024 * 1024, columns: 500 } as const;

/** What a column of a file can hold. Several columns may hold the same. */
export const columnKinds = [
  ...personDetailFields,
  'fullName',
  'mobile',
  'city',
  'region',
  'postalCode',
  'country',
  'family',
  'familyId',
  'groups',
  'status',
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

/** The parts of a multipart form. */
export const importPreviewRequest = z.object({
  file: z
    .custom<Uint8Array>((part) => part instanceof Uint8Array, { error: 'required' })
    .meta({ type: 'string', format: 'binary' }),
  mapping: jsonText.pipe(columnMapping).optional(),
  dateOrder: z.enum(dateOrders).optional(),
  encoding: z.enum(oldEncodings).optional(),
});
export type ImportPreviewRequest = z.infer<typeof importPreviewRequest>;

export const importedFields = [...personDetailFields, 'family', 'groups', 'status'] as const;
export type ImportedField = (typeof importedFields)[number];

export const importActions = ['error', 'choice', 'update', 'create', 'unchanged'] as const;
export type ImportAction = (typeof importActions)[number];

const importChange = z.object({
  field: z.enum(importedFields),
  before: z.string().nullable(),
  after: z.string(),
});
export type ImportChange = z.infer<typeof importChange>;

const importRow = z.object({
  /** The line of the file on which the row starts. */
  line: z.number(),
  action: z.enum(importActions),
  /** What the row says. A blank or faulty cell is absent. */
  person: z.partialRecord(z.enum(importedFields), z.string()),
  errors: z.array(
    z.object({
      code: z.string(),
      column: z.string().optional(),
      value: z.string().optional(),
      message: z.string(),
    }),
  ),
  /**
   * The person in the directory that the row updates, and how. On a `choice` or `create` row,
   * the person that it would update if the admin chose so.
   */
  existing: z
    .object({ id: z.string(), name: z.string(), changes: z.array(importChange) })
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
  newGroups: z.array(z.string()),
  rows: z.array(importRow),
});
export type ImportPreview = z.infer<typeof importPreview>;

export const importCommitRequest = z.strictObject({
  id: idField,
  /** By line, for rows that name an `existing` person without being sure of them. */
  choices: z.record(z.string().regex(/^\d{1,8}$/), z.enum(['update', 'add'])).optional(),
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

export const csvEndpoints = {
  'POST /admin/import/preview': { form: importPreviewRequest, reply: importPreview },
  'POST /admin/import/commit': { body: importCommitRequest, reply: importCounts },
  'GET /admin/export.csv': { file: 'text/csv; charset=utf-8' },
} satisfies Endpoints;
