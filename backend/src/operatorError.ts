/** Something that whoever runs the server can mend. The CLI prints its message and no stack. */
export class OperatorError extends Error {}

export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
