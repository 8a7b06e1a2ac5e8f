import type { RefusalWording } from './wording';

export const editorsRefusals = {} satisfies RefusalWording;
