import { z } from 'zod';

// A backup is gzipped JSON, one value a line: the header, then for each table its heading and rows.

export const FORMAT = 'church-directory-backup';
export const FORMAT_VERSION = 1;

/** What every version's first line has. */
export const envelope = z.object({ format: z.literal(FORMAT), version: z.int() });

export const header = envelope.extend({
  /** The last migration that the rows have been through. */
  schema: z.int().positive(),
  createdAt: z.iso.datetime(),
  tables: z.int().positive(),
});
export type Header = z.infer<typeof header>;

export const tableHeading = z.object({
  table: z.string().regex(/^\w+$/),
  rows: z.int().nonnegative(),
});
export type TableHeading = z.infer<typeof tableHeading>;
