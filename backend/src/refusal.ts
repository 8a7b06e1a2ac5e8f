import {
  explainProblems,
  fillIn,
  type ErrorReply,
  type Language,
  type PhraseValues,
  type Problems,
} from '@church-directory/core';
import { refusals } from './i18n/refusals';

/** A request that is turned down, with a reason its user can read. It rolls a write back. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: keyof typeof refusals,
    private readonly details: { values?: PhraseValues; problems?: Problems; cause?: unknown } = {},
  ) {
    super(fillIn(refusals[code], 'en', details.values), { cause: details.cause });
    this.statusCode = refusals[code].status;
  }

  reply(language: Language): ErrorReply {
    const { values, problems } = this.details;
    return {
      code: this.code,
      message: fillIn(refusals[this.code], language, values),
      ...(problems && { fields: explainProblems(problems, language) }),
    };
  }
}

export function refuseProblems(problems: Problems): void {
  if (Object.keys(problems).length > 0) throw new Refusal('invalid', { problems });
}

/** For a look-up that was limited to the caller's church: another church's id is simply not there. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row == null) throw new Refusal('not_found');
  return row;
}
