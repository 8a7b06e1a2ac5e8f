import type { RelationKind } from '@church-directory/core';
import { phonesIn } from './cells';
import type { Cell } from './columns';
import { keepPrivate, LONGEST_CONTACT, readDate, readEmail, readPhone } from './details';
import type { Entry } from './entry';
import type { RowPeople } from './people';
import type { RowReader } from './rowReader';

/** Of `a@example.org; b@example.org` in a couple's row, the second is the partner's. */
function secondEmailIn(cells: Cell[]): Cell[] {
  const emails = cells.flatMap((cell) =>
    cell.text.split(/[;,/|\s]/).flatMap((text) => (text.includes('@') ? { ...cell, text } : [])),
  );
  return emails.slice(1, 2);
}

/** In a couple's row, a number with a first name or initial beside it is that person's alone. */
function sortOutPhones(reader: RowReader, couple: Entry[]): void {
  const cells = reader.style.columns
    .phones(reader.row)
    .filter(({ text }) => text.length <= LONGEST_CONTACT);
  const numbers = cells.flatMap((cell) => phonesIn(cell.text).map((text) => ({ ...cell, text })));
  const ownerOf = ({ text }: Cell) => {
    // C, H, M and W stand for kinds of phone.
    const words = (text.match(/\p{L}+/gu) ?? []).filter((word) => !/^[chmw]$/i.test(word));
    const owners = couple.filter(
      ({ details: { firstName = '' } }) =>
        words.includes(firstName) || words.includes(firstName[0] ?? ''),
    );
    return owners.length === 1 ? owners[0] : undefined;
  };
  if (!numbers.some(ownerOf)) return;
  for (const entry of couple) {
    const ownedBy = (owner?: Entry) => numbers.filter((number) => ownerOf(number) === owner);
    entry.details.phone = undefined;
    readPhone(reader, entry, [...ownedBy(entry), ...ownedBy(undefined)]);
  }
}

/** What a row says of its first person may hold for the others, but a birthday never does. */
export function shareOut(
  reader: RowReader,
  { named: [head, ...partners], spouse, children }: RowPeople,
): void {
  const { address, anniversary, email, phone } = head.details;
  for (const other of [...partners, ...(spouse ? [spouse] : []), ...children]) {
    const { familyId, family, hasNoStreet, status } = head;
    Object.assign(other, { familyId, family, hasNoStreet, status });
    other.unlisted ??= head.unlisted;
    other.details.address = address;
    keepPrivate(other, head.privateFields ?? []);
  }
  for (const partner of partners) {
    Object.assign(partner.details, { email, phone, joinDate: head.details.joinDate });
    partner.groups = head.groups?.map((group) => ({ ...group, isLeader: undefined }));
    readEmail(reader, partner, secondEmailIn(reader.filled('email')));
  }

  const partner = spouse ?? partners[0];
  if (!partner) return;
  partner.details.anniversary = anniversary;
  partner.shortYears = head.shortYears?.filter((field) => field !== 'birthday');
  readEmail(reader, partner, reader.filled('spouseEmail'));
  const own = reader.filled('spousePhone');
  if (own.length > 0 || spouse)
    readPhone(reader, partner, own.length > 0 ? own : reader.filled('phone'));
  if (own.length === 0) sortOutPhones(reader, [head, partner]);
  readDate(reader, partner, 'birthday', reader.first('spouseBirthday'));
}

export function relate({ named: [head, ...partners], spouse, children }: RowPeople): void {
  const link = (entry: Entry, kind: RelationKind, { key }: Entry) =>
    (entry.relatives ??= []).push({ key, kind });
  // Two names in a cell may be a brother and sister, unless they have a wedding date or children.
  const isMarried = partners.length === 1 && (head.details.anniversary ?? children.length > 0);
  const partner = spouse ?? (isMarried ? partners[0] : undefined);
  if (partner) link(head, 'spouse', partner);
  for (const child of children) {
    link(child, 'parent', head);
    if (partner) link(child, 'parent', partner);
  }
}
