import { NOTICES_KEPT } from '@church-directory/core';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { noticesOf, runJob, showBirthdays } from './support';

const server = await startTestServer();

async function tickAt(...times) {
  for (const time of times) {
    server.setTime(time);
    await runJob('birthday notices', server.context);
  }
}

async function following(birthday, options = {}) {
  const church = await server.church(options);
  const member = await church.addMember();
  const ana = await church.addPerson({ birthday });
  expect((await member.put(`/follows/${ana.id}`)).status).toBe(204);
  return { church, member, ana };
}

const followsOf = async (user) => (await user.get('/sync')).body.follows;
const stampOf = async (user) => (await user.get('/sync')).body.stamp;

test('acceptance check 8: a follower gets one notice when the 08:00 job runs, and no one else does', async () => {
  const { church, member, ana } = await following('1950-01-07');
  const other = await church.addMember();
  await tickAt('2027-01-07T13:59:59Z');
  expect(await noticesOf(member)).toEqual([]);

  const since = await stampOf(member);
  await tickAt('2027-01-07T14:00:00Z', '2027-01-07T14:01:00Z', '2027-01-08T14:00:00Z');
  expect((await member.get(`/sync?since=${since}`)).body.notices).toEqual([
    {
      id: `birthday:${ana.id}:2027-01-07`,
      kind: 'birthday',
      title: 'Birthday: Ana Ruiz',
      body: 'Ana Ruiz has a birthday today.',
      personId: ana.id,
      createdAt: '2027-01-07T14:00:00.000Z',
    },
  ]);
  expect(await noticesOf(other)).toEqual([]);
});

test('a server that was down at 08:00 catches up on the day, and not on the next', async () => {
  const late = await following('--01-08');
  const missed = await following('--01-09');
  await tickAt('2027-01-09T05:59:00Z', '2027-01-10T06:00:00Z', '2027-01-10T14:00:00Z');
  expect(await noticesOf(late.member)).toHaveLength(1);
  expect(await noticesOf(missed.member)).toEqual([]);
});

test('several servers that tick at once store one notice', async () => {
  const { member } = await following('--01-11');
  server.setTime('2027-01-11T14:00:00Z');
  await Promise.all([1, 2, 3, 4].map(() => runJob('birthday notices', { ...server.context })));
  expect(await noticesOf(member)).toHaveLength(1);
});

test('on the day that clocks go forward, 08:00 comes an hour sooner', async () => {
  const { member } = await following('--03-14');
  await tickAt('2027-03-14T12:59:00Z');
  expect(await noticesOf(member)).toEqual([]);
  await tickAt('2027-03-14T13:00:00Z', '2027-03-14T14:00:00Z');
  expect(await noticesOf(member)).toMatchObject([{ createdAt: '2027-03-14T13:00:00.000Z' }]);
});

test('08:00 coming twice, by a clock set back or a new time zone, brings no second notice', async () => {
  const { church, member } = await following('--01-12', { timeZone: 'Pacific/Auckland' });
  await tickAt('2027-01-11T19:00:00Z', '2027-01-11T18:30:00Z', '2027-01-11T19:00:00Z');
  expect(await noticesOf(member)).toHaveLength(1);
  await server.db.church.update({
    where: { id: church.id },
    data: { timeZone: 'America/Chicago' },
  });
  await tickAt('2027-01-12T14:00:00Z');
  expect(await noticesOf(member)).toHaveLength(1);
});

test('a leap-day birthday alerts on 28 February, and on the 29th when there is one', async () => {
  const { member } = await following('1980-02-29');
  const days = ['2027-02-28', '2027-03-01', '2028-02-28', '2028-02-29', '2028-03-01'];
  await tickAt(...days.map((day) => `${day}T14:00:00Z`));
  const notices = await noticesOf(await server.signIn(member));
  expect(notices.map(({ id }) => id.slice(-10))).toEqual(['2028-02-29', '2027-02-28']);
});

test('a tick with nothing to do leaves the stamp alone', async () => {
  const { member } = await following('--01-13');
  await tickAt('2027-01-13T14:00:00Z');
  const stamp = await stampOf(member);
  server.setTime('2027-01-13T14:01:00Z');
  for (const job of [
    'birthday notices',
    'queued announcements',
    'request reminders',
    'queued mail',
    'old notices',
  ])
    await runJob(job, server.context);
  expect(await stampOf(member)).toBe(stamp);
});

test('a notice is worded in its reader’s language', async () => {
  const { member } = await following('--01-14');
  await member.patch('/me', { language: 'es' });
  await tickAt('2027-01-14T14:00:00Z');
  expect(await noticesOf(member)).toMatchObject([{ body: 'Hoy cumple años Ana Ruiz.' }]);
});

test('an archived person and a suspended follower make no notice', async () => {
  const archived = await following('--01-15');
  const suspended = await following('--01-15');
  await server.db.person.update({ where: { id: archived.ana.id }, data: { status: 'archived' } });
  await server.db.user.update({
    where: { id: suspended.member.id },
    data: { status: 'suspended' },
  });
  await tickAt('2027-01-15T14:00:00Z');
  const userId = { in: [archived.member.id, suspended.member.id] };
  expect(await server.db.notice.count({ where: { userId } })).toBe(0);
});

test('hiding birthdays takes a member’s follows and notices, and leaves an admin’s', async () => {
  const { church, member, ana } = await following('--01-16');
  await church.admin.put(`/follows/${ana.id}`);
  await tickAt('2027-01-16T14:00:00Z');
  await showBirthdays(church, false);
  expect((await member.get('/sync')).body).toMatchObject({ follows: [], notices: [] });
  expect(await noticesOf(church.admin)).toHaveLength(1);

  // Even a follow that was somehow left behind gives nothing away.
  await server.db.birthdayFollow.create({
    data: { churchId: church.id, userId: member.id, personId: ana.id },
  });
  await tickAt('2027-01-16T14:01:00Z');
  expect(await noticesOf(member)).toEqual([]);
});

test('following and unfollowing can each be repeated', async () => {
  const { member, ana } = await following('--06-01');
  await member.put(`/follows/${ana.id}`);
  expect(await followsOf(member)).toEqual([{ userId: member.id, personId: ana.id }]);
  for (let time = 0; time < 2; time++)
    expect((await member.delete(`/follows/${ana.id}`)).status).toBe(204);
  expect(await followsOf(member)).toEqual([]);
});

test('a hidden birthday is refused in the same words as a missing one', async () => {
  const { church, member, ana } = await following('--06-01');
  const missing = await member.put(`/follows/${member.person.id}`);
  await showBirthdays(church, false);
  const hidden = await member.put(`/follows/${ana.id}`);
  expect([hidden.status, hidden.body.code]).toEqual([409, 'birthday_not_shown']);
  expect(missing.body).toEqual(hidden.body);
});

test('a follow that races the hiding of birthdays does not survive it', async () => {
  const { church, member } = await following('--06-01');
  const eva = await church.addPerson({ birthday: '--06-02' });
  await Promise.all([showBirthdays(church, false), member.put(`/follows/${eva.id}`)]);
  expect(await followsOf(member)).toEqual([]);
});

test('a person who is archived or of another church is not found', async () => {
  const { church, member } = await following('--06-01');
  const gone = await church.addPerson({ birthday: '--06-01', status: 'archived' });
  const { ana: foreign } = await following('--06-01');
  expect((await member.put(`/follows/${gone.id}`)).status).toBe(404);
  expect((await member.put(`/follows/${foreign.id}`)).status).toBe(404);
  expect((await member.delete(`/follows/${foreign.id}`)).status).toBe(404);
});

test('pruning removes only what no sync would send', async () => {
  const { church, member } = await following('--06-01');
  for (let count = 0; count < NOTICES_KEPT + 3; count++)
    await church.write(({ tx, churchId, now }) =>
      tx.notice.create({
        data: {
          id: `n${count}`,
          churchId,
          userId: member.id,
          kind: 'announcement',
          title: 'Lunch',
          body: 'At noon',
          createdAt: now,
        },
      }),
    );
  const before = await noticesOf(member);
  const keptAfter = async (hours) => {
    server.passTime(hours * 3_600_000);
    await runJob('old notices', server.context);
    return server.db.notice.count({ where: { userId: member.id } });
  };
  expect(await keptAfter(47)).toBe(NOTICES_KEPT + 3);
  expect(await keptAfter(2)).toBe(NOTICES_KEPT);
  expect(await noticesOf(member)).toEqual(before);
});
