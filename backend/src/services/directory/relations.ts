import { fullName, mirroredRelation, type RelationKind } from '@church-directory/core';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import type { Member } from '../auth/caller';
import { writeAsAdmin } from '../write/churchWrite';
import { actionBetween } from '../write/edits';
import { findPerson } from './personRecords';

/** Makes the related person the `kind` of the person, or with `null` no relative, in both directions. */
export function setRelation(
  context: Context,
  admin: Member,
  [personId, relatedPersonId]: [string, string],
  kind: RelationKind | null,
): Promise<void> {
  return writeAsAdmin(context, admin, async (write) => {
    const { tx, churchId } = write;
    const person = await findPerson(write, personId);
    const relative = await findPerson(write, relatedPersonId);
    if (personId === relatedPersonId) throw new Refusal('related_to_self');

    const forward = { personId, relatedPersonId };
    const backward = { personId: relatedPersonId, relatedPersonId: personId };
    const former = (await tx.relation.findFirst({ where: forward }))?.kind ?? null;
    if (former === kind) return { result: undefined, log: [] };

    await tx.relation.deleteMany({ where: { OR: [forward, backward] } });
    if (kind) {
      await tx.relation.createMany({
        data: [
          { churchId, ...forward, kind },
          { churchId, ...mirroredRelation({ ...forward, kind }) },
        ],
      });
    }
    const logged = (value: RelationKind | null) =>
      value ? { relatedPerson: fullName(relative), kind: value } : undefined;
    return {
      result: undefined,
      log: [
        {
          ...actionBetween(logged(former), logged(kind)),
          entity: 'relation',
          entityId: personId,
          label: fullName(person),
          about: [relatedPersonId],
        },
      ],
    };
  });
}
