import { z } from 'zod';

export const logActions = [
  'create',
  'update',
  'delete',
  'archive',
  'restore',
  'erase',
  'approve',
  'reject',
  'mark_stale',
  'sign_out',
  'send',
  'import',
  'export',
] as const;
export type LogAction = (typeof logActions)[number];

export const logEntities = [
  'person',
  'family',
  'relation',
  'milestone',
  'group',
  'groupMember',
  'visibility',
  'user',
  'church',
  'application',
  'changeRequest',
  'deletionRequest',
  'announcement',
  'directory',
] as const;
export type LogEntity = (typeof logEntities)[number];

/** Values by field. Other records are named in words (`family: "Ruiz"`), for the log's reader. */
export const loggedValues = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.boolean(), z.null()]),
);
export type LoggedValues = z.infer<typeof loggedValues>;

/** The fields of `wanted` that differ from `current`, or `null` if none does. */
export function differences<Values extends object>(
  current: Values,
  wanted: Partial<Values>,
): { before: Partial<Values>; after: Partial<Values> } | null {
  const before: Partial<Values> = {};
  const after: Partial<Values> = {};
  for (const field of Object.keys(wanted) as (keyof Values)[]) {
    if (wanted[field] === undefined || wanted[field] === current[field]) continue;
    before[field] = current[field];
    after[field] = wanted[field];
  }
  return Object.keys(after).length > 0 ? { before, after } : null;
}
