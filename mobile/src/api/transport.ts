import type { ErrorReply } from '@church-directory/core';
import {
  isAxiosError,
  type AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import i18next from 'i18next';
import { ownServerAddress, sessionHeaders } from '@/platform/credentials';
import { ApiError } from './ApiError';

const SILENCE_LIMIT_MS = 15_000;

let serverAddress = ownServerAddress;
let reportReachable: (isReachable: boolean) => void = () => {};

export function setServerAddress(address: string | null): void {
  serverAddress = address;
}

export function whenReachabilityKnown(listener: (isReachable: boolean) => void): void {
  reportReachable = listener;
}

function isErrorReply(body: unknown): body is ErrorReply {
  const { code, message } = (body ?? {}) as Record<string, unknown>;
  return typeof code === 'string' && typeof message === 'string';
}

/** An error from a proxy or a Wi-Fi portal is not our server's answer, whatever its status. */
function asApiError({ response, config }: AxiosError): ApiError {
  if (!response) return ApiError.unreachable();
  const { status, data, headers } = response;
  if (isErrorReply(data)) return new ApiError(status, data);
  if (status === 413)
    return new ApiError(status, { code: 'too_large', message: i18next.t('common.tooLarge') });
  // A call that asked for bytes gets its error unparsed.
  return config?.responseType && String(headers['content-type']).includes('json')
    ? new ApiError(status, { code: 'refused', message: i18next.t('common.unexpected') })
    : ApiError.unreachable();
}

/** axios hands over as text whatever it cannot parse: a portal's page, or JSON that was cut short. */
function isForeign({ data, headers }: AxiosResponse): boolean {
  return (
    (typeof data === 'string' && data !== '') || String(headers['content-type']).includes('html')
  );
}

/**
 * Makes one call, and fails only with an ApiError. It gives up after 15 seconds without a byte, so
 * a large reply on a slow line still arrives.
 */
export async function send<Reply>(http: AxiosInstance, config: AxiosRequestConfig): Promise<Reply> {
  const abort = new AbortController();
  const giveUp = () => setTimeout(() => abort.abort(), SILENCE_LIMIT_MS);
  let timer = giveUp();
  let isOver = false;
  const onProgress = () => {
    // axios reports the last progress after the reply.
    if (isOver) return;
    clearTimeout(timer);
    timer = giveUp();
  };
  try {
    const response = await http.request<Reply>({
      baseURL: serverAddress ?? undefined,
      ...config,
      headers: { 'accept-language': i18next.language, ...sessionHeaders(), ...config.headers },
      signal: abort.signal,
      onDownloadProgress: onProgress,
      onUploadProgress: onProgress,
    });
    if (isForeign(response)) throw ApiError.unreachable();
    reportReachable(true);
    return response.data;
  } catch (error) {
    const failure = isAxiosError(error) ? asApiError(error) : error;
    if (failure instanceof ApiError) reportReachable(failure.status !== 0);
    throw failure;
  } finally {
    isOver = true;
    clearTimeout(timer);
  }
}
