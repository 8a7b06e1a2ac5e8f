import { causesOf } from './causes';

/** Something that whoever runs the server can mend. The CLI prints its message and no stack. */
export class OperatorError extends Error {}

/** The innermost reason, which is the plainest. */
export function reasonOf(error: unknown): string {
  return causesOf(error).findLast((cause) => cause.message)?.message ?? String(error);
}

/** Turns any failure of `work` into one line for the operator. */
export async function explaining<Result>(failure: string, work: Promise<Result>): Promise<Result> {
  try {
    return await work;
  } catch (error) {
    throw error instanceof OperatorError
      ? error
      : new OperatorError(`${failure}: ${reasonOf(error)}`);
  }
}
