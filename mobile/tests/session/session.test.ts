import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, { AxiosError } from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import { loadTokens } from '@/platform/credentials';
import { submitWrite } from '@/stores/queue/queue';
import { meQuery, refreshAccount, signOut, useSession } from '@/stores/session/session';
import { syncNow, useSync } from '@/stores/copy/sync';
import { reset, server, setReachable, signInAs } from '../support/scriptedServer';

const scripted = axios.defaults.adapter;
const setItem = AsyncStorage.setItem.getMockImplementation();
const pause = () => new Promise((resolve) => setTimeout(resolve, 20));
const userKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key !== 'device');

let intercept;
axios.defaults.adapter = async (config) => (await intercept(config)) ?? scripted(config);

/** Stops the first to `pass` until it is opened. */
function gate() {
  const own = {};
  const opened = new Promise((resolve) => (own.open = resolve));
  own.reached = new Promise((resolve) => {
    own.pass = () => {
      own.pass = () => {};
      resolve();
      return opened;
    };
  });
  return own;
}

function holdCall(path) {
  const held = gate();
  intercept = ({ url }) => (url === path ? held.pass() : undefined);
  return held;
}

function holdWrite(suffix) {
  const held = gate();
  AsyncStorage.setItem.mockImplementation(async (key, value) => {
    await setItem(key, value);
    if (key.endsWith(suffix)) await held.pass();
  });
  return held;
}

/** The stores as a new process has them, on the same phone. */
function restart() {
  jest.resetModules();
  require('axios').defaults.adapter = scripted;
  return { ...require('@/stores/session/session'), ...require('@/stores/copy/sync') };
}

beforeEach(async () => {
  intercept = () => {};
  AsyncStorage.setItem.mockImplementation(setItem);
  await reset();
  await refreshAccount();
});

test('a sync that answers after the sign-out leaves nothing', async () => {
  await signInAs('member');
  const held = holdCall('/sync');
  const syncing = syncNow();
  await held.reached;
  await signOut();
  held.open();
  await syncing;
  expect([useSync.getState().copy, await userKeys()]).toEqual([null, []]);
});

test('the last user’s failed sync is not shown to the next', async () => {
  await signInAs('member');
  const held = holdCall('/sync');
  const syncing = syncNow();
  await held.reached;
  await signOut();
  await signInAs('member', 'user-2');
  held.open(Promise.reject(new AxiosError('Network Error')));
  await syncing;
  expect(useSync.getState()).toMatchObject({ error: null, copy: { viewer: { userId: 'user-2' } } });
});

test('a save that fails after the sign-out warns nobody', async () => {
  await signInAs('member');
  const held = holdWrite('/copy');
  const syncing = syncNow();
  await held.reached;
  const leaving = signOut();
  held.open(Promise.reject(new Error('database or disk is full')));
  await Promise.all([syncing, leaving]);
  expect([useSync.getState().isUnsaved, await userKeys()]).toEqual([false, []]);
});

test('a slow sign-out does not take the next user’s tokens', async () => {
  await signInAs('member');
  const held = holdCall('/auth/sign-out');
  await signOut();
  await held.reached;
  const entering = signInAs('member', 'user-2');
  await pause();
  held.open();
  await entering;
  await pause();
  expect(await loadTokens()).toMatchObject({ accessToken: 'user-2' });
});

test('an applicant who signs out just as the approval arrives stays signed out', async () => {
  await signInAs('applicant');
  server.me.user.status = 'active';
  const held = holdWrite('account');
  const asking = meQuery.queryFn();
  await held.reached;
  await signOut();
  held.open();
  await asking;
  expect([useSession.getState().account, await userKeys()]).toEqual([null, []]);
});

test('signing out removes the photos and files that were picked', async () => {
  await signInAs('admin');
  const folder = new Directory(Paths.cache, 'ImagePicker');
  folder.create();
  new File(folder, 'picked.jpg').write('photo');
  await signOut();
  expect(folder.exists).toBe(false);
});

test.each([
  [401, 'text/html', '<h1>Sign in to this Wi-Fi</h1>'],
  [401, 'application/json', { code: 401, message: 'Unauthorized' }],
  [403, 'text/html', '<h1>Blocked</h1>'],
  [403, 'application/json', { message: 'Forbidden' }],
  [200, 'text/plain', 'OK'],
  [200, 'application/json', '{"stamp":"2027-'],
])('a %i in %s from another machine counts as being offline', async (status, type, data) => {
  await signInAs('admin');
  const { copy } = useSync.getState();
  intercept = (config) => {
    const response = { status, data, headers: { 'content-type': type }, config };
    if (status >= 400) throw new AxiosError('Refused', undefined, config, null, response);
    return response;
  };
  expect(await submitWrite({ kind: 'follow', personId: 'person-1', isFollowing: true })).toBe(
    'queued',
  );
  await syncNow();
  expect(useSession.getState().account).not.toBeNull();
  expect(useSync.getState()).toMatchObject({ copy, isRoleInDoubt: false, error: { status: 0 } });
});

test('a launch that cannot read the storage wipes nothing, and the next refresh opens it', async () => {
  await signInAs('member');
  setReachable(false);
  const stored = await userKeys();
  const app = restart();
  const failure = new Error('Failed to read storage file.');
  const logged = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  AsyncStorage.getItem.mockRejectedValueOnce(failure);
  await app.restoreSession();
  expect(logged).toHaveBeenCalledWith(failure);
  expect([app.useSession.getState().account, await userKeys()]).toEqual([null, stored]);
  await app.refreshAccount();
  expect(app.useSync.getState().copy.people).toHaveLength(3);
});

test('a locked keychain fails the sync and signs nobody out', async () => {
  await signInAs('member');
  const app = restart();
  await app.restoreSession();
  require('expo-secure-store').getItemAsync.mockRejectedValueOnce(new Error('Locked'));
  await app.refreshAccount();
  expect(app.useSync.getState().error).toEqual(new Error('Locked'));
  await app.refreshAccount();
  expect(app.useSync.getState()).toMatchObject({ error: null, copy: { stamp: server.copy.stamp } });
});
