import { expect, test } from 'vitest';
import { formWith } from '../everyRoute/support/furnishedChurch';
import { startTestServer } from '../support/server';

const server = await startTestServer();

const printed = async (admin, query = '', headers = {}) =>
  (await admin.get(`/admin/paper-directory${query}`, undefined, headers)).body.html;
/** The text of each household, in order. */
const householdsIn = (html) =>
  [...html.matchAll(/<section[^>]*>(.*?)<\/section>/gs)].map(([, inner]) =>
    inner
      .replace(/<[^>]*>/g, ' ')
      .replace(/\s+/g, ' ')
      .trim(),
  );

async function churchWithFamily() {
  const church = await server.church();
  const { admin, addPerson } = church;
  const family = (await admin.post('/admin/families', { name: 'Ruiz' })).body;
  const atHome = { familyId: family.id, address: '12 Linden Lane\nFairview' };
  const zoe = await addPerson({
    ...atHome,
    firstName: 'Zoe',
    phone: '555 0100',
    email: 'zoe@example.org',
  });
  const abel = await addPerson({
    ...atHome,
    firstName: 'Abel',
    phone: '555 0101',
    birthday: '2015-03-01',
  });
  await admin.put(`/admin/people/${zoe.id}/relations/${abel.id}`, { kind: 'child' });
  const loner = await addPerson({ firstName: 'Émile', lastName: 'Álvarez', otherNames: 'Milo' });
  return { ...church, family, zoe, abel, loner };
}

test('it lists households by name with parents first, and nothing hidden or private', async () => {
  const { admin } = await churchWithFamily();
  const html = await printed(admin);
  expect(householdsIn(html)).toEqual([
    'Álvarez Émile Álvarez ( Milo )',
    'Ruiz Zoe Ruiz 555 0100 zoe@example.org Abel Ruiz',
  ]);
  expect(html).toContain('January 6, 2027');
});

test('an address is printed once for all who share it, and else with each who shows theirs', async () => {
  const { admin, abel } = await churchWithFamily();
  await admin.put('/admin/visibility', { field: 'address', role: 'member', visible: true });
  expect(householdsIn(await printed(admin))[1]).toMatch(
    /^Ruiz 12 Linden Lane, Fairview Zoe Ruiz .* Abel Ruiz$/,
  );
  await admin.patch(`/admin/people/${abel.id}`, { version: 1, address: '3 College Road' });
  expect(householdsIn(await printed(admin))[1]).toMatch(
    /^Ruiz Zoe Ruiz .* 12 Linden Lane, Fairview Abel Ruiz 3 College Road$/,
  );
});

test('two spellings are one address, and only whoever lives elsewhere gets a line of their own', async () => {
  const { admin, addPerson, family } = await churchWithFamily();
  await admin.put('/admin/visibility', { field: 'address', role: 'member', visible: true });
  await addPerson({ familyId: family.id, firstName: 'Bea', address: '12 linden ln., Fairview' });
  await addPerson({ familyId: family.id, firstName: 'Cal', address: '3 College Road' });
  const [, ruiz] = householdsIn(await printed(admin));
  expect(ruiz).toMatch(/^Ruiz 12 Linden .* Bea Ruiz Cal Ruiz 3 College Road/i);
  expect(ruiz.match(/linden/gi)).toHaveLength(1);
});

test('the archived and the unlisted are left out, with their photos', async () => {
  const { admin, zoe, abel, loner } = await churchWithFamily();
  for (const { id } of [zoe, abel, loner])
    await admin.put(`/admin/people/${id}/photo`, formWith('photo'));
  await admin.post(`/admin/people/${loner.id}/archive`, {});
  await admin.put(`/privacy/${abel.id}`, { privateFields: [], unlisted: true });
  const html = await printed(admin);
  expect(householdsIn(html)).toEqual(['Ruiz Zoe Ruiz 555 0100 zoe@example.org']);
  expect(html.match(/src="data:image\/jpeg/g)).toHaveLength(1);
});

test('a group prints only its members, in the language and on the paper asked for', async () => {
  const { admin, abel } = await churchWithFamily();
  const group = (await admin.post('/admin/groups', { name: 'Coro', type: 'ministry' })).body;
  const query = `?groupId=${group.id}&paper=a4`;
  const inSpanish = { 'accept-language': 'es' };
  expect(await printed(admin, query, inSpanish)).toContain('No hay nadie en la lista.');
  await admin.put(`/admin/groups/${group.id}/members/${abel.id}`, {});
  const html = await printed(admin, query, inSpanish);
  expect(householdsIn(html)).toEqual(['Ruiz Abel Ruiz']);
  expect(html).toContain('6 de enero de 2027');
  expect(html).toContain('size: a4');
});

test('names stay text', async () => {
  const { admin, addPerson } = await server.church({ name: '</title><script>1</script>' });
  await addPerson({ firstName: '<img src=x>', lastName: '"&</style>' });
  for (const html of [await printed(admin), (await admin.get('/admin/join-notice')).body.html]) {
    expect(html).not.toMatch(/<script|<img/);
    expect(html.match(/<\/style>|<\/title>/g)).toHaveLength(2);
  }
});
