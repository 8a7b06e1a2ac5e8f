import { expect, test } from 'vitest';
import { formOf } from '../requests/support';
import { startTestServer } from '../support/server';
import { copyOf, entriesOf, ok, putPhoto } from './support';

const server = await startTestServer();
const ana = { firstName: 'Ana', lastName: 'Ruiz' };

test('acceptance check 1: a person whom an admin creates reaches members, with one create entry', async () => {
  const church = await server.church();
  const member = await church.addMember();
  const created = await ok(
    church.admin.post('/admin/people', { ...ana, phone: '5550100', email: '' }),
  );

  expect(created).toMatchObject({ ...ana, phone: '5550100', email: null, version: 1 });
  expect((await copyOf(member)).people).toContainEqual(
    expect.objectContaining({ id: created.id, ...ana, phone: '5550100' }),
  );
  expect(await entriesOf(church)).toEqual([
    { what: 'create person', label: 'Ana Ruiz', before: null, after: { ...ana, phone: '5550100' } },
  ]);
});

test.each([
  ['firstName', ' '],
  ['lastName', 'x'.repeat(51)],
  ['phone', '555'],
  ['email', 'ana@'],
  ['birthday', '2027-01-07'],
  ['joinDate', '2023-02-29'],
  ['status', 'archived'],
  ['churchId', 'another'],
])('a bad %s is refused by name, on creating and on editing', async (field, value) => {
  const church = await server.church();
  const { id } = await church.addPerson();
  for (const { status, body } of [
    await church.admin.post('/admin/people', { ...ana, [field]: value }),
    await church.admin.patch(`/admin/people/${id}`, { version: 1, [field]: value }),
  ])
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  expect((await copyOf(church.admin)).people).toMatchObject([{ ...ana, version: 1 }]);
});

test('an edit changes only what it names, and the log holds only what changed', async () => {
  const church = await server.church();
  const { id } = await church.addPerson({ phone: '5550100', address: '12 Quince Lane' });
  const edit = { version: 1, firstName: 'Ana', phone: '', anniversary: '2028-06-01' };

  expect(await ok(church.admin.patch(`/admin/people/${id}`, edit))).toMatchObject({
    version: 2,
    phone: null,
    address: '12 Quince Lane',
  });
  expect(
    await ok(church.admin.patch(`/admin/people/${id}`, { ...edit, version: 2 })),
  ).toMatchObject({ version: 2 });
  expect(await entriesOf(church)).toEqual([
    {
      what: 'update person',
      label: 'Ana Ruiz',
      before: { phone: '5550100', anniversary: null },
      after: { phone: null, anniversary: '2028-06-01' },
    },
  ]);
});

test('of two admins editing one person at once, one wins and the other is told', async () => {
  const church = await server.church();
  const admins = [church.admin, await church.addMember({ role: 'admin' })];
  const { id } = await church.addPerson();
  const replies = await Promise.all(
    admins.map((admin, at) =>
      admin.patch(`/admin/people/${id}`, { version: 1, phone: `555010${at}` }),
    ),
  );

  const [won, lost] = replies.sort((one, other) => one.status - other.status);
  expect([won.status, lost.status, lost.body.code]).toEqual([200, 409, 'edited_meanwhile']);
  expect(await server.db.person.findUnique({ where: { id } })).toMatchObject({
    phone: won.body.phone,
    version: 2,
  });
  expect((await church.admin.patch(`/admin/people/${id}`, { phone: '5550109' })).status).toBe(400);
});

test('a relation is written, changed and removed in both directions', async () => {
  const church = await server.church();
  const [child, mother] = [await church.addPerson(), await church.addPerson({ firstName: 'Eva' })];
  const path = `/admin/people/${child.id}/relations/${mother.id}`;
  const kinds = async () =>
    Object.fromEntries(
      (await copyOf(church.admin)).relations.map(({ relatedPersonId, kind }) => [
        relatedPersonId,
        kind,
      ]),
    );

  await ok(church.admin.put(path, { kind: 'sibling' }));
  expect(await kinds()).toEqual({ [mother.id]: 'sibling', [child.id]: 'sibling' });
  await ok(church.admin.put(path, { kind: 'parent' }));
  await ok(church.admin.put(path, { kind: 'parent' }));
  expect(await kinds()).toEqual({ [mother.id]: 'parent', [child.id]: 'child' });
  await ok(church.admin.delete(`/admin/people/${mother.id}/relations/${child.id}`));
  expect(await kinds()).toEqual({});

  expect(await entriesOf(church)).toMatchObject([
    {
      what: 'create relation',
      label: 'Ana Ruiz',
      after: { relatedPerson: 'Eva Ruiz', kind: 'sibling' },
    },
    { what: 'update relation', before: { kind: 'sibling' }, after: { kind: 'parent' } },
    {
      what: 'delete relation',
      label: 'Eva Ruiz',
      before: { relatedPerson: 'Ana Ruiz', kind: 'child' },
    },
  ]);
  const toSelf = await church.admin.put(`/admin/people/${child.id}/relations/${child.id}`, {
    kind: 'other',
  });
  expect([toSelf.status, toSelf.body.code]).toEqual([400, 'related_to_self']);
});

test("a milestone may be as late as the church's today, and is removed only through its own person", async () => {
  const church = await server.church({ timeZone: 'Pacific/Auckland' });
  const [person, other] = [await church.addPerson(), await church.addPerson()];
  const path = `/admin/people/${person.id}/milestones`;
  const details = { label: 'Confirmation', date: '2027-01-07' };

  const refused = await church.admin.post(path, { ...details, date: '2027-01-08' });
  expect(refused.body.fields).toEqual({ date: 'This date cannot be in the future.' });
  expect((await church.admin.post(path, { ...details, label: 'x'.repeat(61) })).status).toBe(400);
  const milestone = await ok(church.admin.post(path, details));
  expect((await copyOf(church.admin)).milestones).toEqual([milestone]);

  expect(
    (await church.admin.delete(`/admin/people/${other.id}/milestones/${milestone.id}`)).status,
  ).toBe(404);
  await ok(church.admin.delete(`${path}/${milestone.id}`));
  expect((await copyOf(church.admin)).milestones).toEqual([]);
  expect(await entriesOf(church)).toEqual([
    { what: 'create milestone', label: 'Ana Ruiz', before: null, after: details },
    { what: 'delete milestone', label: 'Ana Ruiz', before: details, after: null },
  ]);
});

test.each(['people', 'families'])(
  'a photo of %s shows at once, and a replaced one is deleted',
  async (kind) => {
    const church = await server.church();
    const member = await church.addMember();
    const { id } =
      kind === 'people'
        ? member.person
        : await ok(
            church.admin.post('/admin/families', { name: 'Ruiz', personId: member.personId }),
          );
    const owner = `${kind}/${id}`;

    const first = await ok(putPhoto(church.admin, owner));
    const second = await ok(putPhoto(church.admin, owner));
    const notAPhoto = await church.admin.put(
      `/admin/${owner}/photo`,
      formOf({ photo: Buffer.from('words') }),
    );
    expect(notAPhoto.body.code).toBe('not_a_photo');
    expect((await copyOf(member))[kind]).toMatchObject([{ photoUrl: second.photoUrl }]);
    expect((await member.get(first.photoUrl)).status).toBe(404);
    expect((await member.get(second.photoUrl)).status).toBe(200);

    await ok(church.admin.delete(`/admin/${owner}/photo`));
    await ok(church.admin.delete(`/admin/${owner}/photo`));
    expect(await server.db.photo.count({ where: { churchId: church.id } })).toBe(0);
    const updates = (await entriesOf(church)).filter(({ what }) => what.startsWith('update'));
    expect(updates.flatMap(({ after }) => after.photo ?? [])).toEqual([true, true, false]);
  },
);

test("another church's ids are not found, in an address or a body, and nothing changes", async () => {
  async function furnished() {
    const church = await server.church();
    const { admin } = church;
    const person = (await church.addPerson()).id;
    const idOf = async (path, body) => (await ok(admin.post(`/admin/${path}`, body))).id;
    return {
      admin,
      person,
      family: await idOf('families', { name: 'Ruiz' }),
      group: await idOf('groups', { name: 'Choir', type: 'team' }),
      milestone: await idOf(`people/${person}/milestones`, { label: 'Wed', date: '2000-01-01' }),
    };
  }
  const [own, far] = [await furnished(), await furnished()];
  const pairs = (path, ownId, farId, body?) =>
    [`${farId}/${path}/${own.person}`, `${ownId}/${path}/${far.person}`].flatMap((address) => [
      ['put', address, body],
      ['delete', address],
    ]);
  const calls = [
    ['post', 'people', { ...ana, familyId: far.family }],
    ['patch', `people/${own.person}`, { version: 1, familyId: far.family }],
    ['patch', `people/${far.person}`, { version: 1, phone: '5550100' }],
    ['post', `people/${far.person}/archive`],
    ['post', `people/${far.person}/restore`],
    ['post', `people/${far.person}/milestones`, { label: 'Wed', date: '2000-01-01' }],
    ['post', 'families', { name: 'Paz', personId: far.person }],
    ['patch', `families/${far.family}`, { name: 'Paz' }],
    ['patch', `groups/${far.group}`, { name: 'Band' }],
    ...[
      `people/${far.person}`,
      `people/${far.person}/photo`,
      `people/${far.person}/milestones/${far.milestone}`,
      `people/${own.person}/milestones/${far.milestone}`,
      `families/${far.family}`,
      `families/${far.family}/photo`,
      `groups/${far.group}`,
    ].map((path) => ['delete', path]),
    ...pairs('relations', `people/${own.person}`, `people/${far.person}`, { kind: 'other' }),
    ...pairs('members', `families/${own.family}`, `families/${far.family}`),
    ...pairs('members', `groups/${own.group}`, `groups/${far.group}`),
  ];
  const before = [await copyOf(own.admin), await copyOf(far.admin)];

  for (const [method, path, body] of calls)
    expect((await own.admin[method](`/admin/${path}`, body)).body.code, `${method} ${path}`).toBe(
      'not_found',
    );
  for (const owner of [`people/${far.person}`, `families/${far.family}`])
    expect((await putPhoto(own.admin, owner)).status).toBe(404);
  expect([await copyOf(own.admin), await copyOf(far.admin)]).toEqual(before);
});
