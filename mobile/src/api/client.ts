import type { EndpointName, Parsed, PathIds } from '@church-directory/core';
import axios, { isAxiosError, type AxiosInstance } from 'axios';
import { ApiError } from './ApiError';
import { requestTo, type Arguments, type Reply } from './endpoints';
import type { TokenKeeper } from './tokens';
import { send } from './transport';

/** A write that the server has accepted. */
export interface SavedWrite<Name extends EndpointName> {
  name: Name;
  ids: Record<PathIds<Name>, string>;
  body: Parsed<Name, 'body'>;
  reply: Reply<Name>;
}

export interface SessionEvents {
  /** The server refused the refresh token. */
  onRevoked(refusal: ApiError): void;
  onForbidden(): void;
  /** A write's promise waits for this, so its screen finds the local copy up to date. */
  onWritten<Name extends EndpointName>(write: SavedWrite<Name>): Promise<void>;
}

interface CallOptions {
  /** For a write that changes nothing a device shows. */
  skipSync?: boolean;
}

let session: { http: AxiosInstance; keeper: TokenKeeper; events: SessionEvents } | null = null;

function authorized(keeper: TokenKeeper): AxiosInstance {
  const http = axios.create();
  http.interceptors.request.use(async (config) => {
    config.headers.setAuthorization(`Bearer ${await keeper.accessToken()}`);
    return config;
  });
  http.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401 || !error.config) throw error;
    error.config.headers.setAuthorization(`Bearer ${await keeper.refresh()}`);
    return axios.request(error.config);
  });
  return http;
}

export function openApiSession(keeper: TokenKeeper, events: SessionEvents): void {
  closeApiSession();
  session = { http: authorized(keeper), keeper, events };
}

export function closeApiSession(): void {
  session?.keeper.close();
  session = null;
}

/** Calls as the signed-in user. */
export async function call<Name extends EndpointName>(
  name: Name,
  ...[parts]: Arguments<Name, CallOptions>
): Promise<Reply<Name>> {
  const request = requestTo(name, parts as object);
  const own = session;
  if (!own) throw ApiError.signedOut();
  const reply = await send<Reply<Name>>(own.http, request)
    .finally(() => {
      // An answer or a failure that outlived its user must not reach the next one's stores.
      if (session !== own) throw ApiError.signedOut();
    })
    .catch((error: unknown) => {
      if (session === own && error instanceof ApiError) {
        if (error.code === 'signed_out') own.events.onRevoked(error);
        if (error.status === 403) own.events.onForbidden();
      }
      throw error;
    });
  if (request.method !== 'GET' && !parts?.skipSync)
    await own.events.onWritten({ ...parts, name, reply } as SavedWrite<Name>);
  return reply;
}
