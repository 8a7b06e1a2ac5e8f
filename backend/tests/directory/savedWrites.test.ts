import { expect, test } from 'vitest';
import { copyEffects } from '../../../mobile/src/stores/savedWrites/copyEffects';
import { furnishedChurch } from '../everyRoute/support/furnishedChurch';
import { startWatchedServer } from '../everyRoute/support/routes';
import { copyOf } from './support';

const { server, calls, send } = await startWatchedServer();

/** What screens show of a copy, which follow no link to a record that is not there. */
function shown(copy) {
  const has = (list, id) => copy[list].some((row) => row.id === id);
  const isLinked = ({ personId, relatedPersonId = personId, groupId }) =>
    has('people', personId) &&
    has('people', relatedPersonId) &&
    (!groupId || has('groups', groupId));
  const {
    church: { name, timeZone },
    preferences,
  } = copy.viewer;
  return {
    viewer: { name, timeZone, preferences },
    people: new Set(
      copy.people.map(({ version, updatedAt, familyId, ...person }) => ({
        ...person,
        familyId: has('families', familyId) && familyId,
      })),
    ),
    families: new Set(copy.families),
    groups: new Set(copy.groups),
    ...Object.fromEntries(
      ['relations', 'milestones', 'groupMembers', 'follows'].map((list) => [
        list,
        new Set(copy[list].filter(isLinked)),
      ]),
    ),
  };
}

/** An erasure's reply does not say who else it touched. */
const isForetold = ({ key, sample }) =>
  key in copyEffects && sample({ deletionRequest: 'erasure' }).params?.[0] !== 'erasure';

test.each(calls.filter(isForetold).map((call) => [call.name, call]))(
  'with no sync after %s, a device shows what a sync would bring',
  async (_name, call) => {
    const church = await furnishedChurch(server);
    const caller =
      call.isForAdmins || call.url.startsWith('/privacy') ? church.admin : church.member;
    const request = call.sample(church.ids);
    const before = await copyOf(caller);
    const { status, text } = await send(caller, call, request);
    if (request.status) return expect(status).toBe(request.status);

    const names = call.key.match(/(?<=:)\w+/g) ?? [];
    const ids = Object.fromEntries(names.map((name, at) => [name, request.params[at]]));
    const write = { ids, body: request.body ?? {}, reply: text && JSON.parse(text) };
    expect(shown(copyEffects[call.key](before, write))).toEqual(shown(await copyOf(caller)));
  },
);
