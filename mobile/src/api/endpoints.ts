import type { EndpointName, EndpointOf, Parsed, PathIds } from '@church-directory/core';
import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

type When<Name extends EndpointName, Part extends string, Then> =
  EndpointOf<Name> extends Record<Part, unknown> ? Then : unknown;

type Sent<Name extends EndpointName, Part extends 'query' | 'body'> =
  EndpointOf<Name> extends Record<Part, infer Schema> ? Record<Part, z.input<Schema>> : unknown;

/** What a call must be given, going by the core's table of endpoints. */
export type Parts<Name extends EndpointName> = ([PathIds<Name>] extends [never]
  ? unknown
  : { ids: Record<PathIds<Name>, string> }) &
  Sent<Name, 'query'> &
  Sent<Name, 'body'> &
  When<Name, 'form', { body: FormData }> &
  When<Name, 'isRepeatable', { idempotencyKey: string }> &
  When<Name, 'file', { responseType: 'arraybuffer' }>;

export type Reply<Name extends EndpointName> =
  EndpointOf<Name> extends { reply: unknown }
    ? Parsed<Name, 'reply'>
    : EndpointOf<Name> extends { file: string }
      ? ArrayBuffer
      : void;

/** The parts may be left out if the call needs none. */
export type Arguments<Name extends EndpointName, Options> =
  unknown extends Parts<Name> ? [parts?: Options] : [parts: Parts<Name> & Options];

interface AnyParts extends Pick<AxiosRequestConfig, 'responseType' | 'baseURL'> {
  ids?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  idempotencyKey?: string;
}

export function requestTo(name: EndpointName, parts: AnyParts = {}): AxiosRequestConfig {
  const { ids, query, body, idempotencyKey, responseType, baseURL } = parts;
  const [method = '', path = ''] = name.split(' ');
  return {
    method,
    url: path.replace(/:(\w+)/g, (_gap, id: string) => encodeURIComponent(ids?.[id] ?? '')),
    params: query,
    data: body ?? (method === 'GET' || method === 'DELETE' ? undefined : {}),
    responseType,
    ...(baseURL && { baseURL }),
    ...(idempotencyKey && { headers: { 'idempotency-key': idempotencyKey } }),
  };
}
