import {
  endpoints,
  idField,
  type Endpoint,
  type EndpointName,
  type EndpointOf,
  type Parsed,
  type PathIds,
} from '@church-directory/core';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  RouteShorthandOptions,
} from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';

type RequestTo<Name extends EndpointName> = FastifyRequest<{
  Params: Record<PathIds<Name>, string>;
  Querystring: Parsed<Name, 'query'>;
  Body: Parsed<Name, 'body'> | Parsed<Name, 'form'>;
  Headers: { 'idempotency-key'?: string };
}>;

type ReplyOf<Name extends EndpointName> =
  EndpointOf<Name> extends { reply: unknown }
    ? Parsed<Name, 'reply'>
    : EndpointOf<Name> extends { file: string }
      ? Uint8Array | string
      : void;

/** Serves one endpoint of the core's table, which gives its path and the schemas of both directions. */
export type Route = <Name extends EndpointName>(
  name: Name,
  handle: (request: RequestTo<Name>, reply: FastifyReply) => ReplyOf<Name> | Promise<ReplyOf<Name>>,
  options?: RouteShorthandOptions,
) => void;

/** Declares some routes. Each parses, calls one service and replies. */
export type Routes = (route: Route, context: Context) => void;

/** For a large reply whose service names every field it sends: checking it again would double the cost. */
export const uncheckedReply: RouteShorthandOptions = {
  serializerCompiler: () => (reply) => JSON.stringify(reply),
};

const idempotencyHeaders = z.looseObject({ 'idempotency-key': idField.optional() });
const bytes = z.unknown().meta({ type: 'string', format: 'binary' });

function schemaOf(
  path: string,
  { query, body, form, isRepeatable, reply, file }: Endpoint,
): FastifySchema {
  const ids = path.match(/(?<=:)\w+/g);
  return {
    ...(ids && { params: z.object(Object.fromEntries(ids.map((id) => [id, idField]))) }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(form && { body: form, consumes: ['multipart/form-data'] }),
    ...(isRepeatable && { headers: idempotencyHeaders }),
    ...(file && { produces: [file] }),
    response: reply || file ? { 200: reply ?? bytes } : { 204: z.undefined() },
  };
}

export function routeOn(scope: FastifyInstance, sharedSchema: FastifySchema): Route {
  return (name, handle, options) => {
    const [method = '', url = ''] = name.split(' ');
    const endpoint: Endpoint = endpoints[name];
    scope.route({
      ...options,
      method,
      url,
      schema: { ...sharedSchema, ...schemaOf(url, endpoint) },
      async handler(request, reply) {
        if (!endpoint.reply && !endpoint.file) reply.status(204);
        const result = await handle(request as RequestTo<typeof name>, reply);
        if (reply.sent) return reply;
        if (endpoint.file) reply.type(endpoint.file);
        return reply.send(result);
      },
    });
  };
}
