import { differences, type LoggedValues } from '@church-directory/core';
import { Refusal } from '../../refusal';
import type { LogDraft } from './churchWrite';

/** The part of a log entry that follows from whether a record existed before and exists after. */
export function actionBetween(
  before: LoggedValues | undefined,
  after: LoggedValues | undefined,
): Pick<LogDraft, 'action' | 'before' | 'after'> {
  return { action: !before ? 'create' : !after ? 'delete' : 'update', before, after };
}

/** What an edit changes, refused if a field that it changes no longer holds what the editor saw. */
export function uncontestedDifferences<Values extends Record<string, string>>(
  current: Values,
  wanted: Partial<Values>,
  was: Partial<Record<keyof Values, string>> = {},
): ReturnType<typeof differences<Values>> {
  const difference = differences(current, wanted);
  for (const field of Object.keys(difference?.after ?? {})) {
    if (was[field] !== undefined && was[field] !== current[field])
      throw new Refusal('edited_meanwhile');
  }
  return difference;
}
