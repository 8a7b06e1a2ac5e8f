import { nameField, tidyName, withoutSuffix } from '@church-directory/core';
import { bareFamilyName, nameKey } from '../nameKey';
import type { Cell } from './columns';
import { meaningsOf } from './dates';
import type { Entry } from './entry';
import { headerKey } from './headers';
import { marksDeath, marksPrivacy, readTick } from './marks';
import {
  hasOnlyFirstNames,
  hasUnnamedSpouse,
  namesInFull,
  namesInList,
  namesInParts,
  nameStyleOf,
  otherNamesIn,
  type WrittenName,
} from './nameCells';
import { joined, type RowReader } from './rowReader';

/** Who is in a row. */
export interface RowPeople {
  /** Those of the name columns: one person, or a couple. Never empty. */
  named: [Entry, ...Entry[]];
  spouse?: Entry;
  children: Entry[];
  /** The row gives no last name, and took that of the household above. */
  isContinuation: boolean;
}

const LONGEST_NAMES = 300;
const DITTO = /^(["”〃]|''|ditto)$/i;
/** A total, an index letter or a sentence under a list. */
const NO_PERSON = /[\d:]|^\P{L}|^(?:[Ss]ub)?[Tt](?:otal|OTAL)|^\p{Lu}$|^\p{Lu}\S* \p{Ll}{2}/u;

function entryOf(
  reader: RowReader,
  name: WrittenName,
  firstCell?: Cell,
  lastCell = firstCell,
): Entry {
  const { line } = reader.row;
  const entry: Entry = { line, key: String(line), home: '', details: {} };
  for (const [field, cell] of [
    ['firstName', firstCell],
    ['lastName', lastCell],
  ] as const) {
    const { value, fault } = name[field] ? reader.style.parse(nameField)(name[field]) : {};
    if (fault) reader.refuse(fault, cell);
    if (value) entry.details[field] = value;
  }
  if (name.asides.length === 0) return entry;
  reader.take(entry, 'otherNames', firstCell, otherNamesIn(name.asides).join(', '));
  if (name.asides.some(marksDeath)) entry.isDeceased = true;
  if (name.asides.some(marksPrivacy)) entry.unlisted = true;
  return entry;
}

function namesOf(reader: RowReader, first?: Cell, last?: Cell, full?: Cell): WrittenName[] {
  const cell = [first, last, full, reader.first('family')].find(
    (cell) => cell && cell.text.length > LONGEST_NAMES,
  );
  if (cell) return reader.refuse('name', cell) ?? [];
  if (reader.isOwnExport && reader.first('id'))
    return [{ firstName: first?.text ?? '', lastName: last?.text ?? '', asides: [] }];

  const source = full ?? first;
  if (source && hasUnnamedSpouse(source.text)) reader.note('unnamedSpouse', source);
  // A list may have the last name under Family, and only first names beside it.
  const family = reader.style.columns.columnsOf('lastName').length === 0 && reader.first('family');
  const familyName = family && bareFamilyName(family.text);
  if (source && familyName && hasOnlyFirstNames(source.text, familyName))
    return namesInParts(source.text, familyName);
  if (!full) return namesInParts(first?.text ?? '', last?.text ?? '');
  const names = namesInFull(
    full.text,
    nameStyleOf(headerKey(full.header)),
    reader.style.firstNamesLead,
  );
  if (names.length === 0) reader.refuse('noName', full);
  return names.map((name) => ({
    ...name,
    firstName: (names.length === 1 && first?.text) || name.firstName,
    lastName: last?.text ?? name.lastName,
  }));
}

function mentionedIn(reader: RowReader, cell: Cell, lastName: string): Entry[] {
  if (readTick(cell.text) !== undefined) return [];
  if (cell.text.length > LONGEST_NAMES) return reader.report('tooLong', cell) ?? [];
  return namesInList(cell.text, lastName).map((name) => {
    const entry = entryOf(reader, name, cell);
    const { style } = reader;
    // An age reads as no date, and a date that is unclear is left out.
    const dates = name.asides.flatMap((text) =>
      meaningsOf(style.readingsOf(text) ?? {}, style.dateOrders),
    );
    if (dates.length === 1 && dates[0]! <= style.today) entry.details.birthday = dates[0];
    return { ...entry, isMentioned: true };
  });
}

function addOtherNames(reader: RowReader, entry: Entry): void {
  const cell = joined(reader.filled('otherNames'), ', ');
  if (!cell || reader.isOwnExport) return reader.take(entry, 'otherNames', cell);
  const { firstName = '', lastName = '', otherNames } = entry.details;
  const own = [firstName, lastName].map(nameKey);
  const names = [otherNames ?? [], cell.text.split(', ')].flat();
  const others = new Set(names.filter((name) => !own.includes(nameKey(name))));
  reader.take(entry, 'otherNames', cell, [...others].join(', '));
}

/** `above` is the last name of the household that this row may continue. */
export function readPeople(reader: RowReader, above: string | undefined): RowPeople {
  const [own, spouseOrOnly] = [reader.first('firstName'), reader.first('spouse')];
  // Under Husband and Wife, a widow has only the second filled in.
  const first = own ?? (reader.first('fullName') ? undefined : spouseOrOnly);
  const written = joined(reader.filled('lastName'), ' ');
  const last = written && !reader.isOwnExport && DITTO.test(written.text) ? undefined : written;
  const full = first && last ? undefined : reader.first('fullName');
  const [name = { firstName: '', lastName: last?.text.slice(0, 50) ?? '', asides: [] }, ...others] =
    namesOf(reader, first, last, full);

  // A word alone in its row may as well be a heading, such as "Deacons".
  const mayBeHeading = !first && reader.row.cells.filter(Boolean).length === 1;
  const isContinuation = Boolean(
    above && name.firstName && !name.lastName && !mayBeHeading && !NO_PERSON.test(name.firstName),
  );
  if (above && isContinuation)
    for (const each of [name, ...others]) each.lastName ||= withoutSuffix(above);
  const suffix = reader.first('suffix');
  if (suffix && name.lastName) {
    const { lastName } = tidyName({ firstName: `- ${suffix.text}`, lastName: name.lastName });
    name.lastName = lastName;
  }

  const toEntry = (each: WrittenName) => entryOf(reader, each, first ?? full, last ?? full);
  const named: RowPeople['named'] = [toEntry(name), ...others.map(toEntry)];
  addOtherNames(reader, named[0]);
  if (!name.lastName) return { named, children: [], isContinuation };

  const spouseCell = others.length === 0 && first !== spouseOrOnly ? spouseOrOnly : undefined;
  const spouseSurname = reader.first('spouseLastName')?.text ?? name.lastName;
  const [spouse] = spouseCell ? mentionedIn(reader, spouseCell, spouseSurname) : [];
  const children = reader
    .filled('children')
    .flatMap((cell) => mentionedIn(reader, cell, name.lastName));
  return { named, spouse, children, isContinuation };
}
