import {
  fullName,
  milestoneProblems,
  type Milestone,
  type MilestoneDetails,
} from '@church-directory/core';
import type { Context } from '../../context';
import { found, refuseProblems } from '../../refusal';
import type { Member } from '../auth/caller';
import { writeAsAdmin, type LogDraft } from '../write/churchWrite';
import { createOnce } from '../write/createOnce';
import { findPerson } from './personRecords';

function entryFor(milestone: Milestone, name: string, action: 'create' | 'delete'): LogDraft {
  return {
    action,
    entity: 'milestone',
    entityId: milestone.id,
    label: name,
    [action === 'create' ? 'after' : 'before']: { label: milestone.label, date: milestone.date },
    about: [milestone.personId],
  };
}

export function addMilestone(
  context: Context,
  admin: Member,
  personId: string,
  details: MilestoneDetails,
  idempotencyKey?: string,
): Promise<Milestone> {
  return createOnce<Milestone>(context, admin, {
    draft: ['milestone', personId, details],
    idempotencyKey,
    find: ({ tx }, id) => tx.milestone.findUnique({ where: { id } }),
    async create(write, id) {
      const person = await findPerson(write, personId);
      refuseProblems(milestoneProblems(details, write.today));
      const milestone = await write.tx.milestone.create({
        data: { ...details, id, personId, churchId: write.churchId },
      });
      return { result: milestone, log: [entryFor(milestone, fullName(person), 'create')] };
    },
  });
}

export function removeMilestone(
  context: Context,
  admin: Member,
  personId: string,
  id: string,
): Promise<void> {
  return writeAsAdmin(context, admin, async (write) => {
    const person = await findPerson(write, personId);
    const milestone = found(await write.tx.milestone.findFirst({ where: { id, personId } }));
    await write.tx.milestone.delete({ where: { id } });
    return { result: undefined, log: [entryFor(milestone, fullName(person), 'delete')] };
  });
}
