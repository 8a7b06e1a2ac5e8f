import type { ErrorReply } from '@church-directory/core';
import { isAxiosError, type AxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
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
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** An error page from a proxy or a Wi-Fi portal is not our server's answer. */
function asApiError({ response }: AxiosError): ApiError {
  if (!response) return ApiError.unreachable();
  const { status, data, headers } = response;
  if (isErrorReply(data)) return new ApiError(status, data);
  if (status === 413)
    return new ApiError(status, { code: 'too_large', message: i18next.t('common.tooLarge') });
  // A call that asked for bytes or text gets its error unparsed.
  return String(headers['content-type']).includes('json')
    ? new ApiError(status, { code: 'refused', message: i18next.t('common.unexpected') })
    : ApiError.unreachable();
}

/**
 * Makes one call, and fails only with an ApiError. It gives up after 15 seconds without a byte, so
 * a large reply on a slow line still arrives.
 */
export async function send<Reply>(http: AxiosInstance, config: AxiosRequestConfig): Promise<Reply> {
  const abort = new AbortController();
  const giveUp = () => setTimeout(() => abort.abort(), SILENCE_LIMIT_MS);
  let timer = giveUp();
  const onProgress = () => {
    clearTimeout(timer);
    timer = giveUp();
  };
  try {
    const { data, headers } = await http.request<Reply>({
      baseURL: serverAddress ?? undefined,
      ...config,
      headers: { 'accept-language': i18next.language, ...sessionHeaders, ...config.headers },
      signal: abort.signal,
      onDownloadProgress: onProgress,
      onUploadProgress: onProgress,
    });
    if (String(headers['content-type']).includes('html')) throw ApiError.unreachable();
    reportReachable(true);
    return data;
  } catch (error) {
    const failure = isAxiosError(error) ? asApiError(error) : error;
    if (failure instanceof ApiError) reportReachable(failure.status !== 0);
    throw failure;
  } finally {
    clearTimeout(timer);
  }
}
