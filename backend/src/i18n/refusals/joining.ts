import type { RefusalWording } from './wording';

export const joiningRefusals = {} satisfies RefusalWording;
