import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import { ALL_TABLES } from '../../../src/backup/tables';

const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();

export function formWith(name, content = png) {
  const form = new FormData();
  form.append(name, new Blob([content]));
  return form;
}

async function made(call) {
  const { status, body } = await call;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

/** A church with one of everything that a route can name. Its `mark` is in all of its people's and groups' names. */
export async function furnishedChurch(server) {
  const mark = randomUUID().slice(0, 8);
  const church = await server.church();
  const { admin } = church;
  const family = await made(admin.post('/admin/families', { name: mark }));
  const details = { lastName: mark, birthday: '1950-04-23' };
  const [person, relative, loner] = [
    await church.addPerson({ ...details, familyId: family.id }),
    await church.addPerson(details),
    await church.addPerson(details),
  ];
  const archived = await church.addPerson({ ...details, status: 'archived' });
  const [member, requester, outdated, suspended] = [
    await church.addMember({ ...details, familyId: family.id }),
    await church.addMember({ ...details, familyId: family.id }),
    await church.addMember(details),
    await church.addMember(details),
  ];
  // Their session is left alive, so that it is the status that turns them away.
  await server.db.user.update({ where: { id: suspended.id }, data: { status: 'suspended' } });

  const group = await made(admin.post('/admin/groups', { name: mark, type: 'team' }));
  const ofPerson = `/admin/people/${person.id}`;
  await made(admin.put(`/admin/groups/${group.id}/members/${person.id}`));
  await made(admin.put(`${ofPerson}/relations/${relative.id}`, { kind: 'spouse' }));
  await made(admin.put(`/admin/families/${family.id}/photo`, formWith('photo')));
  await made(admin.post('/admin/announcements', { title: mark, body: mark }));
  await made(member.put(`/follows/${relative.id}`));
  const { photoUrl } = await made(admin.put(`${ofPerson}/photo`, formWith('photo')));
  const milestone = await made(
    admin.post(`${ofPerson}/milestones`, { label: mark, date: '2020-01-01' }),
  );

  const [invited, uninvited] = [
    await church.addPerson({ ...details, email: `invited.${mark}@example.org` }),
    await church.addPerson({ ...details, email: `uninvited.${mark}@example.org` }),
  ];
  await made(admin.post('/admin/invitations', { personIds: [invited.id] }));
  await made(admin.put(`/admin/users/${member.id}/new-email`, { email: `${mark}@example.org` }));

  const applicant = await server.applicant();
  const application = await made(
    applicant.post('/applications', { joinCode: church.joinCode, name: 'Al Ng', phone: '5550100' }),
  );
  const request = formWith('familyPhoto');
  request.append('changes', '{"phone":"5550101"}');
  const changeRequest = await made(requester.post('/photos', request));
  const staleRequest = await made(
    outdated.post('/change-requests', { changes: { phone: '5550102' }, baseVersion: 1 }),
  );
  await made(admin.patch(`/admin/people/${outdated.personId}`, { version: 1, firstName: 'Mo' }));
  const deletionRequest = await made(requester.post('/deletion-requests'));
  const imported = await made(
    admin.post('/admin/import/preview', formWith('file', `Name\nIvo ${mark}`)),
  );
  await made(admin.post('/admin/import/commit', { id: imported.id }));
  const rows = `id,First name,Last name,Family,Groups\n${loner.id},Lu,${mark},Lee,Choir\n,Bo,${mark},,`;
  const preview = await made(admin.post('/admin/import/preview', formWith('file', rows)));

  const users = [admin, member, requester, outdated, suspended];
  const records = {
    family,
    person,
    relative,
    loner,
    archived,
    invited,
    uninvited,
    group,
    milestone,
    application,
    changeRequest,
    staleRequest,
    deletionRequest,
    preview,
    imported,
    user: member,
    ownPerson: member.person,
    photo: { id: photoUrl.split('/').pop() },
  };
  const ids = Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id]));
  const owners = [church, ...users].map(({ id }) => id).join('|');
  const everyRow = ALL_TABLES.map(
    (table) => `SELECT '${table} ' || t::text AS "row" FROM "${table}" t`,
  ).join(' UNION ALL ');

  return {
    admin,
    member,
    suspended,
    applicant,
    ids,
    joinCode: church.joinCode,
    /** Matches any text that gives something of this church away. */
    secrets: new RegExp(
      [mark, ...users.map(({ email }) => email), ...Object.values(ids)]
        .filter((secret) => secret !== application.id)
        .join('|'),
    ),
    /** Every row of every table that names the church or one of its users, as `Table (values)`. */
    async rows() {
      const found = await server.db.$queryRawUnsafe(
        `SELECT "row" FROM (${everyRow}) rows WHERE "row" ~ $1 ORDER BY 1`,
        owners,
      );
      return found.map(({ row }) => row);
    },
  };
}
