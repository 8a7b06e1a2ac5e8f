import type { Me, Tokens } from '@church-directory/core';
import { create } from 'zustand';
import { fetchMe } from '@/api/account';
import { closeApiSession, openApiSession, type SessionEvents } from '@/api/client';
import { revokeStoredSession, TokenKeeper } from '@/api/tokens';
import { whenReachabilityKnown } from '@/api/transport';
import { announceAccountChange } from '@/platform/appWindow';
import { saveTokens } from '@/platform/credentials';
import { storage } from '@/platform/storage';
import { useConnection } from './connection';
import { changeDeviceSettings, restoreDeviceSettings, useDeviceSettings } from './deviceSettings';
import { prunePhotos } from './photos';
import { queryClient } from './queryClient';
import { runSignOutTasks } from './signOutTasks';
import { forgetCopy, restoreCopy, syncNow, useSync } from './sync';
import { openUserStorage, wipeUserStorage } from './userStorage';

const ACCOUNT_KEY = 'account';

/** Enough to open the right screens with no network. */
export interface Account {
  userId: string;
  email: string;
  isMember: boolean;
}

export const useSession = create<{ isRestored: boolean; account: Account | null }>(() => ({
  isRestored: false,
  account: null,
}));

export const meQuery = {
  queryKey: ['me'],
  async queryFn(): Promise<Me> {
    const me = await fetchMe();
    const { account } = useSession.getState();
    if (me.user.status === 'active' && account?.isMember === false) await enter(me);
    return me;
  },
};

const events: SessionEvents = {
  onRevoked: () => void signOut(),
  onForbidden() {
    useSync.setState({ isRoleInDoubt: true });
    if (!useSync.getState().isSyncing) void refreshAccount();
  },
  async onWritten() {
    await Promise.all([refreshAccount(), queryClient.invalidateQueries()]);
  },
};

async function enter({ user }: Me): Promise<void> {
  const account = { userId: user.id, email: user.email, isMember: user.status === 'active' };
  openUserStorage(account.userId);
  // With storage full, the user stays signed in until the app is closed.
  await storage.set(ACCOUNT_KEY, JSON.stringify(account)).catch(() => {});
  useSession.setState({ account });
  if (account.isMember) void syncNow();
}

function wipeDevice(): Promise<unknown> {
  return Promise.all([wipeUserStorage(), prunePhotos(null)].map((wipe) => wipe.catch(() => {})));
}

async function restore(): Promise<void> {
  whenReachabilityKnown((isOnline) => useConnection.setState({ isOnline }));
  const [account] = await Promise.all([
    storage
      .get(ACCOUNT_KEY)
      .then((text) => JSON.parse(text ?? 'null') as Account | null)
      .catch(() => null),
    restoreDeviceSettings(),
  ]);
  if (account) {
    openUserStorage(account.userId);
    openApiSession(new TokenKeeper(), events);
    await restoreCopy();
  } else {
    // Finishes a sign-out that a crash cut short.
    await wipeDevice();
  }
  useSession.setState({ isRestored: true, account });
}

let restoring: Promise<void> | undefined;

/** Reads only the device, so that the directory shows before any network call. */
export function restoreSession(): Promise<void> {
  return (restoring ??= restore());
}

export async function signIn(tokens: Tokens): Promise<void> {
  await changeDeviceSettings({ owesSignOut: false });
  await saveTokens(tokens);
  openApiSession(new TokenKeeper(tokens), events);
  const me = await fetchMe();
  queryClient.setQueryData(meQuery.queryKey, me);
  await enter(me);
  announceAccountChange();
}

/** Takes effect on the device at once. The server is told now or at the next chance. */
export async function signOut(): Promise<void> {
  closeApiSession();
  const wiped = Promise.all([
    storage.remove([ACCOUNT_KEY]),
    wipeDevice(),
    changeDeviceSettings({ owesSignOut: true }),
  ]);
  useSession.setState({ account: null });
  forgetCopy();
  queryClient.clear();
  await Promise.all([wiped, runSignOutTasks()]);
  announceAccountChange();
  void refreshAccount();
}

/** Asks the server whatever is due: a member's changes, an applicant's status, an owed sign-out. */
export async function refreshAccount(): Promise<void> {
  const { account } = useSession.getState();
  if (account) return account.isMember ? syncNow() : queryClient.prefetchQuery(meQuery);
  if (!useDeviceSettings.getState().owesSignOut) return;
  await revokeStoredSession().then(
    () => changeDeviceSettings({ owesSignOut: false }),
    () => {},
  );
}
