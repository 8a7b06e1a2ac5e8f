import { chooseLanguage, type Language } from '@church-directory/core';
import type { FastifyRequest } from 'fastify';

export function languageOf(request: FastifyRequest): Language {
  return chooseLanguage(request.headers['accept-language']?.split(',') ?? []);
}
