import { groupBy, type Language, type TimeZone } from '@church-directory/core';

/** A zone's id keeps the name that its city had when the zone was listed. */
const presentNames: Record<string, string> = {
  Asmera: 'Asmara',
  Calcutta: 'Kolkata',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh City',
};

function cityOf(id: string): string {
  const city = id.slice(id.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return presentNames[city] ?? city;
}

/** Node 20 has the property, and later releases the method. */
type Region = Intl.Locale & { timeZones?: string[]; getTimeZones?: () => string[] | undefined };

/** Intl lists no countries, but it knows the zones of each. */
function countriesByZone(language: Language): Map<string, { country: string }[]> {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const pairs = letters
    .flatMap((first) => letters.map((second) => first + second))
    .flatMap((code) => {
      const locale: Region = new Intl.Locale(`und-${code}`);
      const isRetired = locale.region !== code;
      const zones = isRetired ? [] : (locale.getTimeZones?.() ?? locale.timeZones ?? []);
      return zones.map((id) => ({ id, country: names.of(code) ?? code }));
    });
  return groupBy(pairs, ({ id }) => id);
}

function nameOf(timeZone: string, language: Language): string {
  const format = new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'longGeneric' });
  return format.formatToParts().find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}

function describeZones(language: Language): TimeZone[] {
  const countries = countriesByZone(language);
  return [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])]
    .map((id) => ({
      id,
      city: cityOf(id),
      countries: countries.get(id)?.map(({ country }) => country) ?? [],
      name: nameOf(id, language),
    }))
    .sort((one, other) => one.city.localeCompare(other.city, language));
}

const described: Partial<Record<Language, TimeZone[]>> = {};

/** The server lists them, because phones and older browsers cannot. */
export function listTimeZones(language: Language): TimeZone[] {
  return (described[language] ??= describeZones(language));
}
