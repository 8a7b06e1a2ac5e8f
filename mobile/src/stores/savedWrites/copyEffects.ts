import {
  mirroredRelation,
  partnerOf,
  type Family,
  type Group,
  type LocalCopy,
  type Milestone,
  type Person,
} from '@church-directory/core';
import { withoutRow, withRow, type Effects } from './effects';

type Pair = Record<'id' | 'personId', string>;

const savePerson = (copy: LocalCopy, { reply }: { reply: Person }): LocalCopy => ({
  ...copy,
  people: withRow(copy.people, reply),
});
const saveFamily = (copy: LocalCopy, { reply }: { reply: Family }): LocalCopy => ({
  ...copy,
  families: withRow(copy.families, reply),
});
const saveGroup = (copy: LocalCopy, { reply }: { reply: Group }): LocalCopy => ({
  ...copy,
  groups: withRow(copy.groups, reply),
});
const saveMilestone = (copy: LocalCopy, { reply }: { reply: Milestone }): LocalCopy => ({
  ...copy,
  milestones: withRow(copy.milestones, reply),
});

function changePeople(
  copy: LocalCopy,
  ids: (string | undefined)[],
  change: Partial<Person>,
): LocalCopy {
  const people = copy.people.map((one) => (ids.includes(one.id) ? { ...one, ...change } : one));
  return { ...copy, people };
}

const otherRelations = ({ relations }: LocalCopy, { id, personId }: Pair) =>
  relations.filter(
    (row) => ![id, personId].every((one) => one === row.personId || one === row.relatedPersonId),
  );
const otherMemberships = ({ groupMembers }: LocalCopy, { id, personId }: Pair) =>
  groupMembers.filter((row) => row.groupId !== id || row.personId !== personId);
const otherFollows = ({ follows }: LocalCopy, personId: string) =>
  follows.filter((row) => row.personId !== personId);

/** The copy keeps its stamp, so the next sync brings these rows again, and whatever is missing here. */
export const copyEffects: Effects<LocalCopy> = {
  'PATCH /me': (copy, { reply }) => ({ ...copy, viewer: { ...copy.viewer, preferences: reply } }),
  'PUT /follows/:personId': (copy, { ids: { personId } }) => ({
    ...copy,
    follows: [...otherFollows(copy, personId), { userId: copy.viewer.userId, personId }],
  }),
  'DELETE /follows/:personId': (copy, { ids }) => ({
    ...copy,
    follows: otherFollows(copy, ids.personId),
  }),
  'PUT /privacy/:personId': (copy, { ids, body }) =>
    copy.viewer.role === 'admin' ? changePeople(copy, [ids.personId], body) : copy,
  'PATCH /admin/church': (copy, { reply: { name, timeZone } }) => ({
    ...copy,
    viewer: { ...copy.viewer, church: { ...copy.viewer.church, name, timeZone } },
  }),
  'POST /admin/requests/:id/approve': (copy, { reply }) => ({
    ...copy,
    people: (reply.people ?? []).reduce(withRow, copy.people),
    families: reply.family ? withRow(copy.families, reply.family) : copy.families,
  }),

  'POST /admin/people': savePerson,
  'PATCH /admin/people/:id': (copy, { body, reply }) =>
    savePerson(changePeople(copy, body.housemateIds ?? [], { address: reply.address }), { reply }),
  'DELETE /admin/people/:id': (copy, { ids }) => ({
    ...copy,
    people: withoutRow(copy.people, ids.id),
  }),
  'POST /admin/people/:id/archive'(copy, { body, reply }) {
    const partner = body.clearSpouseAnniversary ? partnerOf(reply.id, copy) : undefined;
    return savePerson(changePeople(copy, [partner?.id], { anniversary: null }), { reply });
  },
  'POST /admin/people/:id/restore': (copy, { reply }) => savePerson(copy, { reply: reply.person }),
  'PUT /admin/people/:id/photo': savePerson,
  'DELETE /admin/people/:id/photo': savePerson,
  'PUT /admin/people/:id/relations/:personId'(copy, { ids, body: { kind } }) {
    const relation = { personId: ids.id, relatedPersonId: ids.personId, kind };
    return {
      ...copy,
      relations: [...otherRelations(copy, ids), relation, mirroredRelation(relation)],
    };
  },
  'DELETE /admin/people/:id/relations/:personId': (copy, { ids }) => ({
    ...copy,
    relations: otherRelations(copy, ids),
  }),
  'POST /admin/people/:id/milestones': saveMilestone,
  'PUT /admin/people/:id/milestones/:milestoneId': saveMilestone,
  'DELETE /admin/people/:id/milestones/:milestoneId': (copy, { ids }) => ({
    ...copy,
    milestones: withoutRow(copy.milestones, ids.milestoneId),
  }),

  'POST /admin/families': (copy, { body, reply }) =>
    saveFamily(changePeople(copy, [body.personId], { familyId: reply.id }), { reply }),
  'PATCH /admin/families/:id': saveFamily,
  'DELETE /admin/families/:id': (copy, { ids }) => ({
    ...copy,
    families: withoutRow(copy.families, ids.id),
  }),
  'PUT /admin/families/:id/members/:personId': savePerson,
  'DELETE /admin/families/:id/members/:personId': savePerson,
  'PUT /admin/families/:id/photo': saveFamily,
  'DELETE /admin/families/:id/photo': saveFamily,

  'POST /admin/groups': saveGroup,
  'PATCH /admin/groups/:id': saveGroup,
  'DELETE /admin/groups/:id': (copy, { ids }) => ({
    ...copy,
    groups: withoutRow(copy.groups, ids.id),
  }),
  'PUT /admin/groups/:id/members/:personId': (copy, { ids, reply }) => ({
    ...copy,
    groupMembers: [...otherMemberships(copy, ids), reply],
  }),
  'DELETE /admin/groups/:id/members/:personId': (copy, { ids }) => ({
    ...copy,
    groupMembers: otherMemberships(copy, ids),
  }),
};
