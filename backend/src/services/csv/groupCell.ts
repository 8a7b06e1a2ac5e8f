import { groupTypes, type GroupType } from '@church-directory/core';

/** One group in a person's cell: `Choir`, or as exported, `Choir (ministry, leader)`. */
export interface GroupEntry {
  name: string;
  type?: GroupType;
  /** From 2 up, for groups that share their name with another. */
  ordinal?: number;
  isLeader?: boolean;
}

const SEPARATOR = /[;|\n]|:::/;
const NOTE = new RegExp(
  `\\((?:(${groupTypes.join('|')})(?:, ?(\\d{1,4}))?(, ?leader)?|(leader|l[ií]der))\\)$`,
  'i',
);
/** Up to the next separator that is outside a leading quoted name. */
const ENTRY = / *("[^"]*(?:""[^"]*)*")?(.*?)(?:[;|\n]|:::|$)/gs;

export function writeGroupCell(entries: GroupEntry[]): string {
  return entries
    .map(({ name, type, ordinal, isLeader }) => {
      const needsQuotes = SEPARATOR.test(name) || /^["*]/.test(name);
      const note = [type, ordinal, isLeader && 'leader'].filter(Boolean).join(', ');
      return `${needsQuotes ? `"${name.replaceAll('"', '""')}"` : name} (${note})`;
    })
    .join('; ');
}

/** In a file that has one such cell, a comma is part of a group's name. */
export function separatesWithoutCommas(cell: string): boolean {
  return SEPARATOR.test(cell) || NOTE.exec(cell)?.[1] !== undefined;
}

export function readGroupCell(cell: string): GroupEntry[] {
  const entries: GroupEntry[] = [];
  for (const [, quoted = '', rest = ''] of cell.matchAll(ENTRY)) {
    const text = rest.trimEnd();
    const note = NOTE.exec(text);
    const unquoted = quoted.slice(1, -1).replaceAll('""', '"');
    const name = (unquoted + text.slice(0, note?.index)).trim();
    // Google's own labels, such as "* myContacts", are no groups of the church.
    if (!name || (!quoted && name.startsWith('* '))) continue;
    const [, type, ordinal, leader, onlyLeader] = note ?? [];
    entries.push({
      name,
      type: groupTypes.find((known) => known === type?.toLowerCase()),
      ordinal: ordinal ? Number(ordinal) : undefined,
      isLeader: leader || onlyLeader ? true : undefined,
    });
  }
  return entries;
}
