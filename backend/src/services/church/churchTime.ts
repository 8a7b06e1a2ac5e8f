import { utcOffsetMinutes } from '@church-directory/core';

/** A moment on the church's clock, as `YYYY-MM-DDTHH:mm`. */
export function churchTimeOf(timeZone: string, at: Date): string {
  const shifted = new Date(at.getTime() + utcOffsetMinutes(timeZone, at) * 60_000);
  return shifted.toISOString().slice(0, 16);
}
