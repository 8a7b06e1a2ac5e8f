import { applySync, hideableFields } from '@church-directory/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { storeBirthdayNotices } from '../../src/services/notices/birthdayNotices';
import { directoryForMembers } from '../../src/services/privacy/directoryForMembers';
import { startTestServer } from '../support/server';
import { addFamily, addPhoto, edit, relate, setPrivacy } from './support';

const server = await startTestServer();
const { db } = server;
const PEOPLE = 4;

/** Every value is one person's alone, but for the anniversary that each two share. */
const detailsOf = (n) => ({
  firstName: `Person ${n}`,
  email: `person${n}@example.org`,
  phone: `+1 555 010${n}`,
  address: `${n} Quince Lane`,
  birthday: `1950-01-1${n}`,
  anniversary: `1975-06-2${n >> 1}`,
  baptismDate: `1960-03-1${n}`,
  joinDate: `1980-04-1${n}`,
});

async function furnish() {
  const church = await server.church();
  const families = [await addFamily(church, 'Okafor'), await addFamily(church, 'Lindqvist')];
  const people = [];
  for (let n = 0; n < PEOPLE; n++)
    people.push(await church.addPerson({ ...detailsOf(n), familyId: families[n >> 1].id }));
  for (const { id } of people) await addPhoto(church, `people/${id}`);
  for (const { id } of families) await addPhoto(church, `families/${id}`);
  const group = (await church.admin.post('/admin/groups', { name: 'Choir', type: 'team' })).body;
  const viewer = await church.addMember();
  for (const { id } of people) await viewer.put(`/follows/${id}`);
  await church.addMember({ role: 'admin' });
  return { church, admin: church.admin, families, people, group, viewer };
}

const changes = {
  keepPrivate: ({ admin }, { a, fields }) => setPrivacy(admin, a.id, fields),
  unlist: ({ admin }, { a, fields }) => setPrivacy(admin, a.id, fields, true),
  hideForChurch: ({ admin }, { fields: [field = 'birthday'], n }) =>
    admin.put('/admin/visibility', { field, role: 'member', visible: n % 2 === 0 }),
  archive: ({ admin }, { a, n }) =>
    admin.post(`/admin/people/${a.id}/${n % 2 ? 'archive' : 'restore'}`),
  move: ({ church, families }, { a, n }) =>
    edit(server, church, a.id, { familyId: families[n]?.id ?? null }),
  redate: ({ church }, { a, n }) =>
    edit(server, church, a.id, { anniversary: detailsOf(n).anniversary }),
  marry: ({ church }, { a, b }) => relate(church, a.id, 'spouse', b.id),
  unrelate: ({ admin }, { a, b }) => admin.delete(`/admin/people/${a.id}/relations/${b.id}`),
  joinGroup: ({ admin, group }, { a }) => admin.put(`/admin/groups/${group.id}/members/${a.id}`),
  mark: ({ admin }, { a }) =>
    admin.post(`/admin/people/${a.id}/milestones`, { label: 'Elder', date: '2020-01-01' }),
  follow: ({ viewer }, { a }) => viewer.put(`/follows/${a.id}`),
  changeRole: ({ admin, viewer }, { n }) =>
    admin.patch(`/admin/users/${viewer.id}`, { role: n === 0 ? 'admin' : 'member' }),
  reachBirthday(_world, { a }) {
    const clock = () => new Date(`2027${a.birthday.slice(4)}T15:00:00Z`);
    return storeBirthdayNotices({ ...server.context, clock });
  },
};

/** What a member may and may not get, worked out from the stored rows by the manual's words. */
async function expectations({ church, people, families }) {
  const where = { id: { in: people.map(({ id }) => id) } };
  const rows = await db.person.findMany({ where, include: { relations: true } });
  const rules = await db.fieldVisibility.findMany({
    where: { churchId: church.id, visible: false },
  });
  const sharesAnniversary = (one, other) =>
    one.anniversary === other.anniversary &&
    ((one.familyId && one.familyId === other.familyId) ||
      one.relations.some(({ relatedPersonId }) => relatedPersonId === other.id));
  const isHidden = (row, field) =>
    [row, ...(field === 'anniversary' ? rows.filter((to) => sharesAnniversary(row, to)) : [])].some(
      ({ privateFields }) => privateFields.includes(field),
    ) || rules.some((rule) => rule.field === field);
  const isShown = (row) => row.status === 'active' && !row.unlisted;

  const allowed = [];
  const kept = [];
  for (const row of rows) {
    (isShown(row) ? allowed : kept).push(row.firstName, `/photos/${row.photoId}`);
    if (row.unlisted) kept.push(row.id);
    for (const field of hideableFields) {
      const value = field === 'birthday' ? `${row.birthday.slice(4)}"` : row[field];
      (isShown(row) && !isHidden(row, field) ? allowed : kept).push(value);
    }
  }
  for (const { id } of families) {
    const { name, photoId } = await db.family.findUnique({ where: { id } });
    const hasShown = rows.some((row) => row.familyId === id && isShown(row));
    (hasShown ? allowed : kept).push(id, name, `/photos/${photoId}`);
  }
  // Two who merely married on one day each choose for themselves.
  return { allowed, secrets: kept.filter((value) => !allowed.includes(value)) };
}

const unordered = (copy) =>
  Object.entries(copy)
    .flatMap(([name, value]) => [value].flat().map((row) => name + JSON.stringify(row)))
    .sort();

const step = fc.record({
  kind: fc.constantFrom('keepPrivate', 'keepPrivate', ...Object.keys(changes)),
  first: fc.nat(PEOPLE - 1),
  n: fc.nat(PEOPLE - 1),
  fields: fc.subarray(hideableFields),
  thenSync: fc.boolean(),
});

test('after any changes and syncs, nothing private or unlisted reaches another member', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 40 }), async (steps) => {
      const world = await furnish();
      const { church, people, viewer } = world;
      const sync = async (copy) =>
        applySync(copy, (await viewer.get(copy ? `/sync?since=${copy.stamp}` : '/sync')).body);
      let copy = await sync(null);

      for (const { kind, first, n, fields, thenSync } of steps) {
        const reply = await changes[kind](world, { a: people[first], b: people[n], n, fields });
        expect(reply?.status ?? 200).toBeLessThan(500);
        if (!thenSync) continue;
        copy = await sync(copy);
        expect(unordered(copy)).toEqual(unordered(await sync(null)));

        const { allowed, secrets } = await expectations(world);
        const isMember = copy.viewer.role === 'member';
        const printed = await directoryForMembers(server.context, church.id);
        for (const received of isMember
          ? [printed, [copy, (await viewer.get('/me')).body]]
          : [printed]) {
          const text = JSON.stringify(received);
          expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
          expect(allowed.filter((value) => !text.includes(value))).toEqual([]);
        }
        const { html } = (await world.admin.get('/admin/paper-directory')).body;
        expect(secrets.filter((secret) => html.includes(secret))).toEqual([]);
        for (const url of [...allowed, ...secrets].filter((value) => value.startsWith('/photos/')))
          expect((await viewer.get(url)).status).toBe(
            isMember && secrets.includes(url) ? 404 : 200,
          );
      }
    }),
    { seed: 2027, numRuns: 8, endOnFailure: true },
  );
}, 120_000);
