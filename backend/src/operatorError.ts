import { causesOf } from './causes';

/** Something that whoever runs the server can mend. The CLI prints its message and no stack. */
export class OperatorError extends Error {}

/** The innermost reason, which is the plainest. */
export function reasonOf(error: unknown): string {
  return causesOf(error).findLast((cause) => cause.message)?.message ?? String(error);
}
