/**
 * How soon after a tap, and how near it, another counts as its second half. The radius is less than
 * the distance between the middles of two neighbouring targets.
 */
export const DOUBLE_TAP = { ms: 550, radius: 32 } as const;
