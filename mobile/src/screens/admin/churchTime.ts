import { formatMoment } from '@/i18n/dates';

/** A time that the server has already put on the church's clock. */
export function formatChurchTime(churchTime: string): string {
  return formatMoment(`${churchTime}:00Z`, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
}
