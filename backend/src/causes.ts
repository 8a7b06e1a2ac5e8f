/** The fields that Node, Prisma, `pg` and nodemailer put on their errors. */
export interface Cause {
  name?: string;
  message?: string;
  stack?: string;
  code?: string;
  syscall?: string;
  kind?: string;
  originalCode?: string;
  command?: string;
  response?: string;
  responseCode?: number;
  cause?: unknown;
  errors?: unknown[];
  meta?: { driverAdapterError?: unknown };
}

/** An error and the ones it wraps, outermost first. */
export function causesOf(error: unknown): Cause[] {
  const causes: Cause[] = [];
  for (let next = error; next && typeof next === 'object' && !causes.includes(next);) {
    const cause: Cause = next;
    causes.push(cause);
    next = cause.cause ?? cause.meta?.driverAdapterError ?? cause.errors?.[0];
  }
  return causes;
}
