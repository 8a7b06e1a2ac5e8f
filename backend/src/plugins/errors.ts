import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';
import { languageOf } from './language';

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 404) return new Refusal('not_found');
  if (status === 413) return new Refusal('too_large');
  if (status === 429) return new Refusal('too_many_requests');
  return status < 500 ? new Refusal('unreadable') : new Refusal('server_error', { cause: error });
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  if (refusal.statusCode >= 500) request.log.error({ err: refusal.cause }, refusal.code);
  void reply
    .status(refusal.statusCode)
    .type('application/json')
    .send(JSON.stringify(refusal.reply(languageOf(request))));
}

/** Every failure leaves as `{code, message, fields?}`, in the caller's language. */
export function useErrorFormat(app: FastifyInstance): void {
  app.setErrorHandler(replyWithError);
}
