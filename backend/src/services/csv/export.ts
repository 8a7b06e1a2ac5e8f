import { groupBy, personDetailFields, sortedBy, type CalendarDate } from '@church-directory/core';
import Papa from 'papaparse';
import type { Context } from '../../context';
import type { Member } from '../auth/caller';
import { writeAsAdmin } from '../write/churchWrite';
import { SEES_EVERYTHING, viewPerson } from '../directory/personView';
import { readDirectory, type Directory } from './directory';
import { escapeFormula } from './formulas';
import { writeGroupCell, type GroupEntry } from './groupCell';
import { nameKey } from './nameKey';

/** The columns by which a file is known as our own export, whichever fields its release had. */
export const EXPORT_MARKS = ['id', 'familyId', 'photoUrl', 'updatedAt', 'version'] as const;

/** Programs read these by position, so a field that is not among them goes last. */
const FIXED_ORDER = [
  'firstName',
  'lastName',
  'email',
  'phone',
  'address',
  'birthday',
  'anniversary',
  'baptismDate',
  'joinDate',
  'family',
  'groups',
  'status',
  ...EXPORT_MARKS,
  'otherNames',
  'privateFields',
  'unlisted',
] as const;
const EXPORT_HEADERS = [...new Set([...FIXED_ORDER, ...personDetailFields])];

/** Without it Excel reads UTF-8 as the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';

function groupEntries({ groups }: Directory): Map<string, GroupEntry> {
  const namesakes = groupBy(groups.values(), ({ name }) => nameKey(name));
  return new Map(
    [...namesakes.values()].flatMap((list) =>
      list.map(({ id, name, type }, index) => [
        id,
        { name, type, ordinal: index > 0 ? index + 1 : undefined },
      ]),
    ),
  );
}

function writeCsv(directory: Directory): string {
  const groups = groupEntries(directory);
  const rows = sortedBy(
    directory.people,
    ({ lastName, firstName }) => `${nameKey(lastName)} ${nameKey(firstName)}`,
  ).map((person) => {
    const memberships = (directory.memberships.get(person.id) ?? []).flatMap((member) => {
      const group = groups.get(member.groupId);
      return group ? { ...group, isLeader: member.isLeader } : [];
    });
    const values = {
      ...viewPerson(person, SEES_EVERYTHING),
      family: directory.families.get(person.familyId ?? '')?.name,
      groups: writeGroupCell(memberships),
      privateFields: person.privateFields.join('; '),
      unlisted: person.unlisted ? 'yes' : '',
      updatedAt: new Date(person.updatedAt).toISOString(),
    };
    return EXPORT_HEADERS.map((header) => escapeFormula(String(values[header] ?? '')));
  });
  // Some spreadsheets also split at these, which would start a new, unescaped cell.
  const quotes = (cell: string) => /[;\t]/.test(cell);
  return `${BYTE_ORDER_MARK}${Papa.unparse([[...EXPORT_HEADERS], ...rows], { quotes })}\r\n`;
}

/** Everyone, archived people included. */
export async function exportPeople(
  context: Context,
  admin: Member,
): Promise<{ csv: string; date: CalendarDate }> {
  const { directory, date } = await writeAsAdmin(context, admin, async (write) => {
    const directory = await readDirectory(write);
    const after = { people: directory.people.length };
    return {
      result: { directory, date: write.today },
      log: [{ action: 'export', entity: 'directory', entityId: write.churchId, after }],
    };
  });
  return { csv: writeCsv(directory), date };
}
