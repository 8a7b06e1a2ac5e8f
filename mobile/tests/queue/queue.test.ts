import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import '@/i18n';
import {
  forgetUnstored,
  sendQueue,
  submitWrite,
  takeBackWrite,
  useQueue,
} from '@/stores/queue/queue';
import { signOut } from '@/stores/session/session';
import { syncNow } from '@/stores/copy/sync';
import format1 from '../fixtures/queueFormat1.json';
import { refusal, reset, server, setReachable, signInAs } from '../support/scriptedServer';

const follow = (personId, isFollowing = true) => ({ kind: 'follow', personId, isFollowing });
const request = (changes) => ({ kind: 'changeRequest', changes, baseVersion: 1 });
const calls = () => server.writes.map(({ call }) => call);
const entries = () => useQueue.getState().entries;
const everWritten = () => JSON.stringify(AsyncStorage.setItem.mock.calls);
const loseReply = () => Promise.reject(new AxiosError('Network Error'));

async function queueOffline(...writes) {
  setReachable(false);
  for (const write of writes) expect(await submitWrite(write)).toBe('queued');
  await sendQueue();
  setReachable(true);
}

beforeEach(async () => {
  await reset();
  await signInAs('member');
  AsyncStorage.setItem.mockClear();
});

test('a queue stored in format 1 opens, and each user sends only their own', async () => {
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
  const store = () =>
    AsyncStorage.multiSet([
      ...Object.entries(format1).map(([key, entry]) => [key, JSON.stringify(entry)]),
      ['user/user-1/queue/follow/damaged', '{"format":'],
    ]);
  await store();
  await sendQueue();
  expect(entries()).toMatchObject([{ refusal: { message: 'That could not be found.' } }]);
  expect(JSON.parse(server.writes[0].body.getAll('changes')[0])).toEqual({
    phone: '5550199',
    email: null,
  });

  await signOut();
  await signInAs('applicant', 'user-2');
  await store();
  await sendQueue();
  expect(server.writes).toMatchObject([
    { call: 'POST /photos', key: 'key-2', as: 'user-1' },
    { call: 'DELETE /follows/person-1', as: 'user-1' },
    { call: 'POST /applications', key: 'key-4', as: 'user-2', body: { joinCode: 'ACDEFG' } },
  ]);
  expect(reported).toHaveBeenCalledWith(expect.any(SyntaxError));
  reported.mockRestore();
});

test('writes go in order and once, and only the last word on a follow goes', async () => {
  await queueOffline(follow('b'), request({ phone: '5550199' }), follow('a'), follow('b', false));
  await Promise.all([sendQueue(), sendQueue()]);
  expect(calls()).toEqual(['POST /change-requests', 'PUT /follows/a', 'DELETE /follows/b']);
  expect(entries()).toEqual([]);
});

test('an unfollow made while its follow is in flight is not lost', async () => {
  let unfollowing;
  server.answer = async () => {
    unfollowing ??= submitWrite(follow('a', false));
    await new Promise(setImmediate);
  };
  await submitWrite(follow('a'));
  await unfollowing;
  expect(calls()).toEqual(['PUT /follows/a', 'DELETE /follows/a']);
});

test('a refused write keeps its reason, is not tried again and blocks nothing', async () => {
  await queueOffline(request({ phone: '5550199' }), follow('a'));
  server.answer = ({ call }) => (call.includes('change') ? refusal(409, 'One at a time.') : null);
  await sendQueue();
  await sendQueue();
  expect(calls()).toEqual(['POST /change-requests', 'PUT /follows/a']);
  expect(entries()).toMatchObject([{ refusal: { message: 'One at a time.' } }]);
});

test.each([
  ['a lost reply', loseReply],
  ['a server that is down', () => refusal(503, 'Later.')],
])('after %s a write holds its place, and is repeated with its key', async (_name, answer) => {
  await queueOffline(request({ phone: '5550199' }), follow('a'));
  server.answer = answer;
  await sendQueue();
  server.answer = () => {};
  await sendQueue();
  expect(calls()).toEqual(['POST /change-requests', 'POST /change-requests', 'PUT /follows/a']);
  expect(server.writes[1].key).toBe(server.writes[0].key);
});

test('a write that the server fails on shows the cause, and later writes go on', async () => {
  await queueOffline(request({ phone: '5550199' }), follow('a'));
  server.answer = ({ call }) => (call.includes('change') ? refusal(500, 'It broke.') : null);
  await sendQueue();
  expect(calls()).toEqual(['POST /change-requests', 'PUT /follows/a']);
  expect(entries()).toMatchObject([{ refusal: { message: 'It broke.' } }]);
});

test('while the server is down, the queue holds its reason', async () => {
  server.answer = () => refusal(503, 'Later.');
  expect(await submitWrite(request({ phone: '5550199' }))).toBe('queued');
  expect(useQueue.getState().delay).toBe('Later.');
  setReachable(false);
  await sendQueue();
  expect(useQueue.getState().delay).toBeNull();
});

test.each([204, 404, 409])(
  'a discarded request is withdrawn before the next is sent, and a %i settles that',
  async (status) => {
    await queueOffline(request({ phone: '5550199' }));
    const [discarded] = entries();
    setReachable(false);
    await takeBackWrite(discarded);
    await queueOffline(request({ phone: '5550188' }));
    server.answer = ({ call }) => (call.startsWith('DELETE') ? refusal(status, '') : null);
    await sendQueue();
    expect(calls()).toEqual([
      `DELETE /change-requests/${discarded.idempotencyKey}`,
      'POST /change-requests',
    ]);
    expect(entries()).toEqual([]);
  },
);

test('a refusal that comes at once is thrown, and nothing is kept', async () => {
  server.answer = () => refusal(409, 'One at a time.');
  await expect(submitWrite(request({ phone: '5550199' }))).rejects.toThrow('One at a time.');
  expect(entries()).toEqual([]);
});

test('a second request does not replace one that waits', async () => {
  await queueOffline(request({ phone: '5550199' }));
  await expect(submitWrite(request({ phone: '5550188' }))).rejects.toThrow('already have');
  expect(entries()).toMatchObject([{ write: { changes: { phone: '5550199' } } }]);
});

test('when the user changes during a send, the rest is not sent as the next one', async () => {
  await queueOffline(follow('a'), request({ phone: '5550199' }));
  server.answer = async () => {
    await signOut();
    await signInAs('member', 'user-2');
  };
  await sendQueue();
  await sendQueue();
  expect(server.writes).toMatchObject([{ call: 'PUT /follows/a', as: 'user-1' }]);
  expect(entries()).toEqual([]);
});

test.each([{ address: '7 Medlar Road' }, { birthday: '1951-04-23' }])(
  '%o is never stored, and a retry repeats its key',
  async (changes) => {
    server.answer = loseReply;
    await expect(submitWrite(request(changes))).rejects.toThrow('needs a connection');
    server.answer = () => {};
    expect(await submitWrite(request(changes))).toBe('sent');
    expect(server.writes[1]).toEqual({ ...server.writes[0], body: { changes, baseVersion: 1 } });
    expect(everWritten()).not.toMatch(/Medlar|1951-/);
  },
);

test('the same values from a form that was opened anew get a new key', async () => {
  const submit = () => submitWrite(request({ address: '7 Medlar Road' }));
  server.answer = loseReply;
  await expect(submit()).rejects.toThrow();
  forgetUnstored();
  await expect(submit()).rejects.toThrow();
  expect(server.writes[1].key).not.toBe(server.writes[0].key);
});

test('a field that becomes hidden leaves the queue, and the rest shows as not sent', async () => {
  await queueOffline(request({ firstName: 'Anita', phone: '5550199' }));
  server.copy.viewer = { ...server.copy.viewer, hiddenFields: ['phone'] };
  await syncNow();
  server.answer = loseReply;
  await sendQueue();
  expect(entries()).toMatchObject([{ refusal: { code: 'hidden' } }]);
  expect(entries()[0].write.changes).toEqual({ firstName: 'Anita' });
});

test('with storage full, a write is still sent, or else fails aloud', async () => {
  const failToStore = () => AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));
  failToStore();
  expect(await submitWrite(follow('a'))).toBe('sent');
  setReachable(false);
  failToStore();
  await expect(submitWrite(follow('b'))).rejects.toThrow('cannot be reached');
});
