import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage, isUnstorableText } from '../database/failures';
import { Refusal } from '../refusal';
import { languageOf } from './language';

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 404) return new Refusal('not_found');
  if (status === 413) return new Refusal('too_large');
  if (status === 429) return new Refusal('too_many_requests');
  if (status < 500 || isUnstorableText(error)) return new Refusal('unreadable');
  return new Refusal(isOutage(error) ? 'database_unavailable' : 'server_error', { cause: error });
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  const callerHungUp = request.raw.errored === error;
  if (refusal.statusCode >= 500 && !callerHungUp) {
    // The route's pattern, since the address itself may hold a token or a search.
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ route, err: refusal.cause }, refusal.code);
  }
  void reply
    .status(refusal.statusCode)
    .type('application/json')
    .send(JSON.stringify(refusal.reply(languageOf(request))));
}

/** For what Node turns away before there is a request: broken HTTP, huge headers, a stalled upload. */
export function refuseConnection(error: { code: string }, socket: Socket): void {
  const refusal = new Refusal(error.code === 'HPE_HEADER_OVERFLOW' ? 'too_large' : 'unreadable');
  const body = JSON.stringify(refusal.reply('en'));
  const head = [
    `HTTP/1.1 ${refusal.statusCode} ${STATUS_CODES[refusal.statusCode]}`,
    'content-type: application/json',
    `content-length: ${Buffer.byteLength(body)}`,
    'connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}

/** Every failure leaves as `{code, message, fields?}`, in the caller's language. */
export function useErrorFormat(app: FastifyInstance): void {
  app.setErrorHandler(replyWithError);
}
