import { fileURLToPath } from 'node:url';

// This file runs from src/ in tests and from dist/ once bundled; both are one folder deep.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../prisma/migrations', import.meta.url));
export const WEB_APP_FOLDER = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));
