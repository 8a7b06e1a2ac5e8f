import type { RefusalWording } from './wording';

export const requestsRefusals = {} satisfies RefusalWording;
