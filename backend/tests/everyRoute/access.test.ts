import { describe, expect, test } from 'vitest';
import { furnishedChurch } from './support/furnishedChurch';
import { startWatchedServer } from './support/routes';
import { accountRoutes, publicRoutes, samples } from './support/samples';

const { server, routes, calls, send } = await startWatchedServer();
/** No call in this file may change it, so all can share it. */
const church = await furnishedChurch(server);
/** Another church, for calls that only read. */
const reader = await furnishedChurch(server);

test('every route has a sample request or is listed as public', () => {
  const unknown = routes
    .filter((route) => route.samples.length === 0 && !publicRoutes.includes(route.key))
    .map(({ key }) => key);
  expect(
    [...new Set(unknown)],
    'Add a request that succeeds to `samples` in everyRoute/support/samples.ts, or, if the route ' +
      'needs no sign-in and holds nothing of a church, add it to `publicRoutes` there',
  ).toEqual([]);
  expect(routes.map(({ key }) => key)).toEqual(expect.arrayContaining(Object.keys(samples)));
});

/** Makes the call, and expects its reply to give nothing of the church away. */
async function statusOf(caller, call, request) {
  const { status, text } = await send(caller, call, request);
  expect(text).not.toMatch(church.secrets);
  return status;
}

async function expectNoChange(work, isLeftOut = () => false) {
  const rows = async () => (await church.rows()).filter((row) => !isLeftOut(row));
  const before = await rows();
  await work();
  expect(await rows()).toEqual(before);
}

/** The sample with every id from the church, then with one at a time among the outsider's own. */
function withForeignIds(call, own) {
  const used = new Set();
  call.sample(new Proxy({}, { get: (_, name) => used.add(name) }));
  const mixes = [...used].map((name) => ({ ...own.ids, [name]: church.ids[name] }));
  return (used.size > 1 ? [church.ids, ...mixes] : mixes).map((ids) => call.sample(ids));
}

describe.each(calls.map((call) => [call.name, call]))('%s', (_name, call) => {
  const isOwnAccount = accountRoutes.includes(call.key);
  const statusFor = (caller) => statusOf(caller, call, call.sample(church.ids, church.joinCode));

  test('turns away everyone who it is not for', () =>
    expectNoChange(async () => {
      expect(await statusFor(null), 'anonymous').toBe(401);
      expect(await statusFor(church.suspended), 'suspended').toBe(401);
      if (!isOwnAccount) expect(await statusFor(church.applicant), 'applicant').toBe(403);
      if (call.isForAdmins) expect(await statusFor(church.member), 'member').toBe(403);
    }));

  if (isOwnAccount) {
    test('lets an applicant reach no more than their own application', async () => {
      const applicant = await server.applicant();
      const { joinCode } = church;
      if (call.key !== 'POST /applications')
        await applicant.post('/applications', { joinCode, name: 'Di Fox', phone: '5550100' });
      // Applying moves the church's stamp, which tells its admins' devices to look at the Inbox.
      await expectNoChange(
        async () =>
          expect(await statusFor(applicant)).toBeOneOf(
            call.key.endsWith('/accept') ? [404] : [200, 204],
          ),
        (row) => row.includes(applicant.id) || row.startsWith('Church '),
      );
    });
  }

  test('gives a user of another church nothing of this one', () =>
    expectNoChange(async () => {
      const other = ['GET', 'HEAD'].includes(call.method) ? reader : await furnishedChurch(server);
      const caller = call.isForAdmins ? other.admin : other.member;
      for (const request of withForeignIds(call, other))
        expect(await statusOf(caller, call, request), JSON.stringify(request)).toBe(404);

      // With their own ids it works, so the refusals above were not for a faulty sample.
      const own = call.sample(other.ids, church.joinCode);
      const status = await statusOf(caller, call, own);
      if (call.key === 'POST /applications') expect(status).toBe(409);
      else expect(status).toBeOneOf(own.status ? [own.status] : [200, 201, 204]);
      expect((await other.rows()).join()).not.toMatch(church.secrets);
    }));
});
