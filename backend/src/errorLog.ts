import { causesOf, type Cause } from './causes';
import { OperatorError } from './operatorError';

/** Failures of the network and the disk, whose messages name a host or a path and no person. */
function isSafeToQuote(cause: Cause): boolean {
  const failedToConnect = cause.command === 'CONN' && !cause.response;
  return cause instanceof OperatorError || cause.syscall !== undefined || failedToConnect;
}

function summarise(cause: Cause): string {
  const { name, kind, code, originalCode, responseCode } = cause;
  const words = [name, kind, originalCode ?? code, responseCode];
  return [...words, isSafeToQuote(cause) && cause.message].filter(Boolean).join(' ');
}

/**
 * What may be logged of an error: its kinds, codes and place in the code. Messages are left out,
 * since those of Prisma, PostgreSQL, zod and mail servers quote the values they refused.
 */
export function describeForLog(error: unknown): { type: string; message: string; stack: string } {
  const causes = causesOf(error);
  const { name = 'Error', message = '', stack = '' } = causes[0] ?? {};
  const frames = stack.replace(message, '').match(/^ {4}at .*:\d+:\d+\)?$/gm) ?? [];
  return {
    type: name,
    message: causes.map(summarise).join(', caused by '),
    stack: frames.join('\n'),
  };
}
