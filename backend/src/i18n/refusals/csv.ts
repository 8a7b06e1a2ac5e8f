import type { RefusalWording } from './wording';

export const csvRefusals = {} satisfies RefusalWording;
