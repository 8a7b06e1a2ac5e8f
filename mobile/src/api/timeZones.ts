import type { TimeZone } from '@church-directory/core';
import { callPublic } from './signIn';

export async function fetchTimeZones(): Promise<TimeZone[]> {
  return (await callPublic('GET /time-zones')).timeZones;
}
