import {
  differences,
  fullName,
  milestoneProblems,
  type Milestone,
  type MilestoneDetails,
  type Named,
} from '@church-directory/core';
import type { Context } from '../../context';
import { found, refuseProblems } from '../../refusal';
import type { Member } from '../auth/caller';
import { writeAsAdmin, type LogDraft } from '../write/churchWrite';
import { createOnce } from '../write/createOnce';
import { findPerson } from './personRecords';

const detailsOf = ({ label, date }: Milestone) => ({ label, date });

function aboutMilestone({ id, personId }: Milestone, person: Named): Omit<LogDraft, 'action'> {
  return { entity: 'milestone', entityId: id, label: fullName(person), about: [personId] };
}

export function addMilestone(
  context: Context,
  admin: Member,
  personId: string,
  details: MilestoneDetails,
  idempotencyKey?: string,
): Promise<Milestone> {
  return createOnce<Milestone>(context, admin, {
    scope: ['milestone', personId],
    idempotencyKey,
    find: ({ tx }, id) => tx.milestone.findUnique({ where: { id } }),
    async create(write, id) {
      const person = await findPerson(write, personId);
      refuseProblems(milestoneProblems(details, write.today));
      const milestone = await write.tx.milestone.create({
        data: { ...details, id, personId, churchId: write.churchId },
      });
      return {
        result: milestone,
        log: [{ action: 'create', ...aboutMilestone(milestone, person), after: details }],
      };
    },
  });
}

export function editMilestone(
  context: Context,
  admin: Member,
  personId: string,
  id: string,
  details: MilestoneDetails,
): Promise<Milestone> {
  return writeAsAdmin(context, admin, async (write) => {
    const person = await findPerson(write, personId);
    const current = found(await write.tx.milestone.findFirst({ where: { id, personId } }));
    const difference = differences(detailsOf(current), details);
    if (!difference) return { result: current, log: [] };
    refuseProblems(milestoneProblems(details, write.today));
    const milestone = await write.tx.milestone.update({ where: { id }, data: details });
    const values = { before: detailsOf(current), after: details };
    return {
      result: milestone,
      log: [{ action: 'update', ...aboutMilestone(milestone, person), ...values }],
    };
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
    return {
      result: undefined,
      log: [
        { action: 'delete', ...aboutMilestone(milestone, person), before: detailsOf(milestone) },
      ],
    };
  });
}
