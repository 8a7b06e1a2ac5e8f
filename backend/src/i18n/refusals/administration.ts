import type { RefusalWording } from './wording';

export const administrationRefusals = {} satisfies RefusalWording;
