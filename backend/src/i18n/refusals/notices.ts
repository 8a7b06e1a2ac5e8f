import type { RefusalWording } from './wording';

export const noticesRefusals = {} satisfies RefusalWording;
