import axios, { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { ApiError } from './ApiError';
import type { TokenKeeper } from './tokens';
import { send } from './transport';

export interface SessionEvents {
  /** The server refused the refresh token. */
  onRevoked(): void;
  onForbidden(): void;
  /** A write's promise waits for this, so its screen finds the local copy up to date. */
  onWritten(): Promise<void>;
}

export interface CallOptions extends Pick<
  AxiosRequestConfig,
  'params' | 'headers' | 'responseType'
> {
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

async function call<Reply>(
  method: string,
  url: string,
  data: unknown,
  { skipSync, ...options }: CallOptions = {},
): Promise<Reply> {
  const own = session;
  if (!own) throw ApiError.signedOut();
  const reply = await send<Reply>(own.http, { method, url, data, ...options })
    .finally(() => {
      // An answer or a failure that outlived its user must not reach the next one's stores.
      if (session !== own) throw ApiError.signedOut();
    })
    .catch((error: unknown) => {
      if (session === own && error instanceof ApiError) {
        if (error.code === 'signed_out') own.events.onRevoked();
        if (error.status === 403) own.events.onForbidden();
      }
      throw error;
    });
  if (method !== 'GET' && !skipSync) await own.events.onWritten();
  return reply;
}

const withBody =
  (method: string) =>
  <Reply = void>(url: string, body: unknown = {}, options?: CallOptions): Promise<Reply> =>
    call(method, url, body, options);

/** Calls as the signed-in user. */
export const api = {
  get: <Reply>(url: string, options?: CallOptions): Promise<Reply> =>
    call('GET', url, undefined, options),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
  delete: <Reply = void>(url: string, options?: CallOptions): Promise<Reply> =>
    call('DELETE', url, undefined, options),
};
