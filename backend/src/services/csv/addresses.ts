import { foldName } from '@church-directory/core';

/** Words that mean the same in an address. The first stands for them all, and the last line for nothing. */
const SYNONYMS = [
  'st street str saint',
  'rd road',
  'av ave avenue avenida avda',
  'dr drive',
  'ln lane',
  'ct court',
  'blvd boulevard bulevar',
  'pl place',
  'cir circle',
  'ter terr terrace',
  'hwy highway',
  'pkwy parkway',
  'sq square',
  'trl trail',
  'cres crescent',
  'cl close',
  'gdns gardens',
  'rt rte route',
  'mt mount',
  'ft fort',
  'n north',
  's south',
  'e east',
  'w west',
  'ne northeast',
  'nw northwest',
  'se southeast',
  'sw southwest',
  'c calle',
  'col colonia',
  ' apt apartment unit flat suite ste no num numero depto dpto int',
];
const SHORT_FORMS = new Map(
  SYNONYMS.flatMap((line) => line.split(' ').map((word, _, [short = '']) => [word, short])),
);
const UNIT =
  /^(#|\d{1,4}\D{0,3}$|(apt|apartment|unit|flat|suite|ste|room|lot|floor|no|depto|dpto|int|piso)\b)/i;

function fold(text: string): string {
  let folded = '';
  for (const written of text.split(/[\s.,#/()-]+/)) {
    const word = foldName(written);
    // "1 23rd" is not "12 3rd".
    if (/^\d/.test(word)) folded += ' ';
    folded += SHORT_FORMS.get(word) ?? word;
  }
  return folded;
}

/** The street with its number and flat, and the town after it. */
function partsOf(address: string): { street: string; town: string } {
  const [first = '', ...rest] = address.split(/[,\n]/).map((part) => part.trim());
  let street = first;
  const isBuilding = () =>
    !/^\d/.test(first) && street === first && /^\d{1,4}\s/.test(rest[0] ?? '');
  while (rest[0] !== undefined && (UNIT.test(rest[0]) || isBuilding()))
    street += ` ${rest.shift()}`;
  return { street: fold(street), town: fold(rest[0] ?? '') };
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
