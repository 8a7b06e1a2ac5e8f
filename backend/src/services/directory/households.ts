import { isSameAddress, partnerOf, type Person } from '@church-directory/core';
import type { Person as PersonRow } from '../../generated/client';
import { Refusal } from '../../refusal';
import type { ChurchWrite, LogDraft, Logged } from '../write/churchWrite';
import { changeAndLog } from './personChanges';
import { findPerson } from './personRecords';

export async function clearPartnersAnniversary(
  write: ChurchWrite,
  personId: string,
): Promise<LogDraft[]> {
  const { tx, churchId } = write;
  const people = await tx.person.findMany({
    where: { churchId, OR: [{ id: personId }, { anniversary: { not: null } }] },
    select: { id: true, familyId: true, anniversary: true, status: true },
  });
  const relations = await tx.relation.findMany({ where: { churchId, kind: 'spouse' } });
  const partner = partnerOf(personId, { people, relations });
  if (!partner) return [];
  return (await changeAndLog(write, await findPerson(write, partner.id), { anniversary: null }))
    .log;
}

/** Gives a person's new address to those who shared the old one, or refuses if one no longer does. */
export async function moveHousemates(
  write: ChurchWrite,
  { address: former }: PersonRow,
  address: Person['address'],
  housemateIds: string[] = [],
): Promise<Logged<Person[]>> {
  const moved: Logged<Person[]> = { result: [], log: [] };
  for (const id of housemateIds) {
    const housemate = await findPerson(write, id);
    if (address === undefined || housemate.address === address) continue;
    if (!isSameAddress(housemate.address, former)) throw new Refusal('edited_meanwhile');
    const { result, log } = await changeAndLog(write, housemate, { address });
    moved.result.push(result);
    moved.log.push(...log);
  }
  return moved;
}
