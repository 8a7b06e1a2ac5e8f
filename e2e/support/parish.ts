import { randomInt } from 'node:crypto';
import { makeCongregation } from '../../bench/congregation';
import { seedChurch } from '../../bench/seedChurch';
import { newEmail } from './site';

/** A small church whose every name the tests know. Its member is Mel Member. */
export async function smallParish(site) {
  const church = await site.church();
  const churchId = church.id;
  const create = (table, data) =>
    church.write(({ tx }) => tx[table].create({ data: { churchId, ...data } }));
  const add = (firstName, lastName, values = {}) =>
    church.addPerson({ firstName, lastName, ...values });
  const relate = (person, related, kind) =>
    site.call(church.admin, 'PUT', `/admin/people/${person.id}/relations/${related.id}`, { kind });

  const ruiz = await create('family', { name: 'Ruiz' });
  const ana = await add('Ana', 'Ruiz', {
    familyId: ruiz.id,
    phone: '5550100',
    email: 'ana@example.org',
    address: '12 Linden Lane',
    birthday: '1961-04-23',
    baptismDate: '1975-06-01',
    joinDate: '2001-09-09',
  });
  const tom = await add('Tom', 'Baker', { familyId: ruiz.id });
  const mia = await add('Mia', 'Ruiz', { familyId: ruiz.id });
  const jose = await add('José', 'García', {
    familyId: (await create('family', { name: 'García' })).id,
  });
  const elena = await add('Elena', 'García', {
    familyId: (await create('family', { name: 'García' })).id,
  });
  const william = await add('William', 'Young');
  await add('Billie', 'Adams');
  await relate(ana, tom, 'spouse');
  await relate(ana, mia, 'child');
  await relate(ana, elena, 'sibling');
  await create('milestone', { personId: ana.id, label: 'Ordained deacon', date: '1999-05-02' });

  const choir = await create('group', {
    name: 'Choir',
    type: 'ministry',
    description: 'Sings on Sundays.',
  });
  const runners = await create('group', { name: 'Running Club', type: 'small_group' });
  for (const [group, person, isLeader] of [
    [choir, jose, false],
    [choir, ana, true],
    [runners, william, false],
  ])
    await create('groupMember', { groupId: group.id, personId: person.id, isLeader });

  return { ...church, member: await church.addMember(), ruiz, ana, mia, choir };
}

/** Enough made-up people to scroll through. Their ids come from the seed, so each church needs its own. */
export function largeParish(site) {
  return seedChurch(site.context, makeCongregation({ size: 600, seed: randomInt(2 ** 31) }), {
    adminEmail: newEmail(),
    memberEmail: newEmail(),
  });
}

export const box = (page) => page.getByRole('searchbox').filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
export const tally = (page) => page.getByRole('status').filter({ hasText: /^\d+ / });
/** The Directory's rows of people. */
export const rows = (page) => page.locator('[role=main] button[id], main button[id]');
