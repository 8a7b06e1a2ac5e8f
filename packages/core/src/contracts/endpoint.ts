import type { z } from 'zod';

/** One call of the API. Each `:name` in its path is an id. With no `reply` or `file`, it answers 204. */
export interface Endpoint {
  query?: z.ZodType;
  body?: z.ZodType;
  /** A body that is sent as a multipart form. */
  form?: z.ZodType;
  /** It takes an `Idempotency-Key`, and a repeat with the same key gets the first one's result. */
  isRepeatable?: true;
  reply?: z.ZodType;
  /** The media type of a reply that is not JSON. */
  file?: string;
}

/** By method and path, as in `GET /me`. */
export type Endpoints = Record<
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  Endpoint
>;

/** The names of the ids in a path. */
export type PathIds<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | PathIds<Tail>
    : Rest
  : never;
