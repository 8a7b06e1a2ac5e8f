import { Prisma } from '../generated/client';

/** Who is signed in and what signs them in. Left out, a stolen backup opens no running server. */
const NOT_BACKED_UP: string[] = [
  'Secret',
  'Session',
  'EndedSession',
  'AccountMove',
  'MailTrouble',
  'SignInCode',
  'Attempt',
  'ImportPreview',
  'LastBackup',
] satisfies Prisma.ModelName[];

export const ALL_TABLES: string[] = Object.values(Prisma.ModelName);
export const BACKED_UP_TABLES = ALL_TABLES.filter((table) => !NOT_BACKED_UP.includes(table));
