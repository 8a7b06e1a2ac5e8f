import { expect, test } from 'vitest';
import { approve, inboxOf, meOf } from '../requests/support';
import { startTestServer } from '../support/server';
import { copyOf, entriesOf, ok } from './support';

const server = await startTestServer();
const addFamily = async ({ admin }, name = 'Ruiz') =>
  (await ok(admin.post('/admin/families', { name }))).id;
const valuesOf = async ({ admin }, field) =>
  Object.fromEntries((await copyOf(admin)).people.map((one) => [one.firstName, one[field]]));

test('archiving clears the anniversary of a wife who is known only by family and date', async () => {
  const church = await server.church();
  const familyId = await addFamily(church);
  const add = (firstName, anniversary) => church.addPerson({ firstName, anniversary, familyId });
  const luis = await add('Luis', '1976-01-20');
  await add('Ana', '1976-01-20');
  await add('Son', '2005-06-04');
  await ok(church.admin.post(`/admin/people/${luis.id}/archive`, { clearSpouseAnniversary: true }));
  expect(await valuesOf(church, 'anniversary')).toEqual({
    Luis: '1976-01-20',
    Ana: null,
    Son: '2005-06-04',
  });
});

test('archiving a former husband leaves the anniversary of a second marriage', async () => {
  const church = await server.church();
  const wedding = { anniversary: '2015-05-02', familyId: await addFamily(church) };
  const ana = await church.addPerson(wedding);
  await church.addPerson({ firstName: 'Second', ...wedding });
  const first = await church.addPerson({ firstName: 'First', anniversary: '1976-01-20' });
  await ok(church.admin.put(`/admin/people/${first.id}/relations/${ana.id}`, { kind: 'spouse' }));
  await ok(
    church.admin.post(`/admin/people/${first.id}/archive`, { clearSpouseAnniversary: true }),
  );
  expect(await valuesOf(church, 'anniversary')).toMatchObject({ Ana: '2015-05-02' });
});

async function household() {
  const church = await server.church();
  const ana = await church.addMember({ firstName: 'Ana', address: '12 Quince Lane' });
  const luis = await church.addPerson({ firstName: 'Luis', address: '12 quince lane.' });
  const eva = await church.addPerson({ firstName: 'Eva', address: 'At college' });
  const move = (housemateIds) =>
    church.admin.patch(`/admin/people/${ana.personId}`, {
      version: 1,
      address: '3 Elm St',
      housemateIds,
    });
  return { church, ana, luis, eva, move };
}
const MOVED = { Ana: '3 Elm St', Luis: '3 Elm St', Eva: 'At college' };

test('an edit moves the chosen housemates too, and its repeat changes nothing more', async () => {
  const { church, luis, move } = await household();
  await ok(move([luis.id]));
  await ok(move([luis.id]));
  expect(await valuesOf(church, 'address')).toEqual(MOVED);
  expect((await entriesOf(church)).map(({ label }) => label)).toEqual(['Ana Member', 'Luis Ruiz']);
});

test('no one moves if one of them lives elsewhere by now, or in another church', async () => {
  const { church, luis, eva, move } = await household();
  const before = await valuesOf(church, 'address');
  expect((await move([luis.id, eva.id])).body.code).toBe('edited_meanwhile');
  expect((await move([(await household()).luis.id])).status).toBe(404);
  expect(await valuesOf(church, 'address')).toEqual(before);
});

test('approving a new address moves the chosen housemates too', async () => {
  const { church, ana, luis } = await household();
  const changes = { address: '3 Elm St' };
  const { id } = await ok(ana.post('/change-requests', { changes, baseVersion: 1 }));
  expect((await inboxOf(church)).changeRequests).toMatchObject([
    { churchTime: '2027-01-06T09:00' },
  ]);
  const { people } = await ok(approve(church.admin, id, { housemateIds: [luis.id] }));
  expect(people).toMatchObject([changes, changes]);
  expect(await valuesOf(church, 'address')).toEqual(MOVED);
});

test('an archived person who applies again is restored and linked, and their old account stays suspended', async () => {
  const church = await server.church();
  const { admin, joinCode } = church;
  const former = await church.addMember();
  const { personId } = former;
  await ok(admin.post(`/admin/people/${personId}/archive`, {}));
  const user = await server.applicant();
  const { id } = await ok(user.post('/applications', { joinCode, name: 'Mel', phone: '5550100' }));

  expect((await approve(admin, id, { personId })).body.code).toBe('link_archived');
  await ok(approve(admin, id, { personId, restore: true }));
  expect((await meOf(user)).person).toMatchObject({ id: personId, status: 'active' });
  expect((await copyOf(admin)).people).toHaveLength(1);
  expect((await ok(admin.get('/admin/users'))).users).toContainEqual(
    expect.objectContaining({ id: former.id, personId: null, status: 'suspended' }),
  );
  expect((await entriesOf(church)).slice(-3).map(({ what }) => what)).toEqual([
    'restore person',
    'update user',
    'approve application',
  ]);
});
