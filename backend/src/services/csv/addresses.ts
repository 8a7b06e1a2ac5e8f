import { foldAddress } from '@church-directory/core';

const UNIT =
  /^(#|\d{1,4}\D{0,3}$|(apt|apartment|unit|flat|suite|ste|room|lot|floor|no|depto|dpto|int|piso)\b)/i;

/** The street with its number and flat, and the town after it. */
function partsOf(address: string): { street: string; town: string } {
  const [first = '', ...rest] = address.split(/[,\n]/).map((part) => part.trim());
  let street = first;
  const isBuilding = () =>
    !/^\d/.test(first) && street === first && /^\d{1,4}\s/.test(rest[0] ?? '');
  while (rest[0] !== undefined && (UNIT.test(rest[0]) || isBuilding()))
    street += ` ${rest.shift()}`;
  return { street: foldAddress(street), town: foldAddress(rest[0] ?? '') };
}

/** Equal for addresses that differ in case, punctuation or abbreviations, or in lacking the town. */
export type Place = string;

export class AddressBook {
  private readonly written = new Map<string, Place>();
  private readonly run = new Map<string, Place>();
  private readonly towns = new Map<string, { town: string; place: Place }[]>();

  placeOf(address: string | null | undefined): Place | undefined {
    if (!address) return undefined;
    let place = this.written.get(address);
    if (!place) this.written.set(address, (place = this.find(address)));
    return place;
  }

  private find(address: string): Place {
    const { street, town } = partsOf(address);
    const towns = this.towns.get(street) ?? [];
    const known = towns.find((other) => other.town.startsWith(town) || town.startsWith(other.town));
    const place = this.run.get(street + town) ?? known?.place ?? String(this.written.size);
    if (known) known.town ||= town;
    else towns.push({ town, place });
    this.towns.set(street, towns);
    this.run.set(street + town, place);
    return place;
  }
}
