import type { ErrorReply } from '@church-directory/core';
import { t } from 'i18next';

/** A failed call. Its `message` and `fields` are ready to show. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  readonly fields: Record<string, string>;

  /** `status` is 0 when the server gave no answer. */
  constructor(
    readonly status: number,
    reply: ErrorReply,
  ) {
    super(reply.message);
    this.code = reply.code;
    this.fields = reply.fields ?? {};
  }

  static unreachable(): ApiError {
    return new ApiError(0, { code: 'unreachable', message: t('common.unreachable') });
  }

  static signedOut(): ApiError {
    return new ApiError(401, { code: 'signed_out', message: t('common.signedOut') });
  }

  /** Whether the same call may succeed later. */
  get isTemporary(): boolean {
    return this.status === 0 || this.status >= 500 || this.code === 'too_many_requests';
  }
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : t('common.unexpected');
}
