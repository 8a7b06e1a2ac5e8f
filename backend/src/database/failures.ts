import { causesOf } from '../causes';

/** PostgreSQL's own code for an error, wherever Prisma or its adapter has put it. */
export function sqlStateOf(error: unknown): string | undefined {
  return causesOf(error).find((cause) => cause.originalCode)?.originalCode;
}

/** No connection, no room (connections, memory, disk), shutting down, or read-only after a failover. */
const OUTAGE_STATES = /^(08|28|3D|53|57P|25006|25P03)/;
const OUTAGE_KINDS = /^(DatabaseNotReachable|ConnectionClosed|SocketTimeout|TlsConnectionError)$/;
const NETWORK_CODES = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|EAI_AGAIN)$/;
/** These failures of `pg` and Prisma have no code of their own. */
const OUTAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|Transaction API error: Unable to start)/;

/** Whether the same request may well succeed once the database is back. */
export function isOutage(error: unknown): boolean {
  return (
    OUTAGE_STATES.test(sqlStateOf(error) ?? '') ||
    causesOf(error).some(
      ({ kind = '', code = '', message = '' }) =>
        OUTAGE_KINDS.test(kind) || NETWORK_CODES.test(code) || OUTAGE_MESSAGES.test(message),
    )
  );
}

/** PostgreSQL stores no NUL character, and no half of a surrogate pair. */
export function isUnstorableText(error: unknown): boolean {
  const state = sqlStateOf(error);
  return state === '22021' || state === '22P05';
}
