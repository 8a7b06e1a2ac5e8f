import type { Phrase } from '@church-directory/core';

/** By error code: its HTTP status and its message. */
export type RefusalWording = Record<string, Phrase & { status: number }>;
