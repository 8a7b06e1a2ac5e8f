// For `npm start` and `npm run cli` alone, so that no test ever meets the database that .env names.
import { existsSync } from 'node:fs';

if (existsSync('.env')) process.loadEnvFile();
