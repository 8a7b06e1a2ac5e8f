import type { Me, Tokens } from '@church-directory/core';
import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import { fetchMe } from '@/api/account';
import { closeApiSession, openApiSession, type SessionEvents } from '@/api/client';
import { forgetSpentProof } from '@/api/signIn';
import { revokeStoredSession, TokenKeeper } from '@/api/tokens';
import { whenReachabilityKnown } from '@/api/transport';
import { announceAccountChange } from '@/platform/appWindow';
import { forbidResuming, hasResumableSession, saveTokens } from '@/platform/credentials';
import { reportUnexpected } from '@/platform/reportError';
import { askToKeepStorage, storage } from '@/platform/storage';
import { discardWorkingFiles } from '@/platform/workingFiles';
import { useConnection } from '@/stores/connection';
import {
  changeDeviceSettings,
  restoreDeviceSettings,
  useDeviceSettings,
} from '@/stores/deviceSettings';
import { prunePhotos } from '@/stores/copy/photos';
import { queryClient } from '@/stores/queryClient';
import { readJson } from '@/stores/readJson';
import { showSavedWrite } from '@/stores/savedWrites/showSavedWrite';
import { forgetRevocation, noteRevocation, restoreRevocation } from './revocation';
import { keepServerLanguage } from './serverLanguage';
import { runSignOutTasks } from './signOutTasks';
import { forgetCopy, restoreCopy, syncNow, useSync } from '@/stores/copy/sync';
import { openUserStorage, wipeUserStorage } from './userStorage';

const ACCOUNT_KEY = 'account';

/** Enough to open the right screens with no network. */
export interface Account {
  userId: string;
  email: string;
  isMember: boolean;
}

interface SessionState {
  isRestored: boolean;
  /**
   * The device's storage would not open, as on an iPhone that has not been unlocked since it started.
   * That is no sign-out: nothing is wiped, and each refresh tries again.
   */
  isUnreadable: boolean;
  account: Account | null;
}

export const useSession = create<SessionState>(() => ({
  isRestored: false,
  isUnreadable: false,
  account: null,
}));

export const meQuery = {
  queryKey: ['me'],
  async queryFn(): Promise<Me> {
    const me = await fetchMe();
    const { account } = useSession.getState();
    const isAdmitted = me.user.status === 'active' && account?.isMember === false;
    if (isAdmitted || (account && account.email !== me.user.email)) await enter(me);
    return me;
  },
};

const events: SessionEvents = {
  onRevoked({ message }) {
    void noteRevocation(message);
    void signOut();
  },
  onForbidden() {
    useSync.setState({ isRoleInDoubt: true });
    if (!useSync.getState().isSyncing) void refreshAccount();
  },
  async onWritten(write) {
    const began = epoch;
    await Promise.all([refreshAccount(), queryClient.invalidateQueries()]);
    if (epoch === began) await showSavedWrite(write);
  },
};

/** Rises at each sign-in and sign-out, so that work begun before one can tell. */
let epoch = 0;
let restoring: Promise<void> | undefined;
/** Whatever opens or ends a session on the server takes turns, or it might clear another's tokens. */
const turns = new Mutex();

async function enter({ user }: Me): Promise<void> {
  const began = epoch;
  const account = { userId: user.id, email: user.email, isMember: user.status === 'active' };
  openUserStorage(account.userId);
  // With storage full, the user stays signed in until the app is closed.
  await storage.set(ACCOUNT_KEY, JSON.stringify(account)).catch(reportUnexpected);
  if (epoch !== began) return;
  useSession.setState({ account });
  keepStorage();
  void keepServerLanguage();
  if (account.isMember) void syncNow();
}

async function open(tokens?: Tokens): Promise<void> {
  openApiSession(new TokenKeeper(tokens), events);
  const me = await fetchMe();
  forgetSpentProof();
  queryClient.setQueryData(meQuery.queryKey, me);
  await Promise.all([forgetRevocation(), enter(me)]);
  announceAccountChange();
}

/** With no one signed in: tells the server of a sign-out, or takes up a session whose storage was cleared. */
function settleWithServer(): Promise<void> {
  const settle = async () => {
    if (useSession.getState().account) return;
    if (useDeviceSettings.getState().owesSignOut) {
      await revokeStoredSession();
      await changeDeviceSettings({ owesSignOut: false });
    } else if (hasResumableSession()) {
      await open();
    }
  };
  return turns.runExclusive(settle).catch(reportUnexpected);
}

function keepStorage(): void {
  if (useDeviceSettings.getState().hasAskedToKeepStorage) return;
  askToKeepStorage();
  void changeDeviceSettings({ hasAskedToKeepStorage: true });
}

function wipeDevice(): Promise<unknown> {
  const wipes = [wipeUserStorage(), prunePhotos(null), discardWorkingFiles()];
  return Promise.all(wipes.map((wipe) => wipe.catch(reportUnexpected)));
}

async function restore(): Promise<void> {
  whenReachabilityKnown((isOnline) => useConnection.setState({ isOnline }));
  const [account] = await Promise.all([readJson<Account>(ACCOUNT_KEY), restoreDeviceSettings()]);
  if (account) {
    openUserStorage(account.userId);
    openApiSession(new TokenKeeper(), events);
    await restoreCopy();
  } else {
    // Finishes a sign-out that a crash cut short.
    await Promise.all([wipeDevice(), restoreRevocation()]);
    if (hasResumableSession()) await settleWithServer();
  }
  useSession.setState({ isRestored: true, isUnreadable: false, ...(account && { account }) });
}

/** With an account on the device it reads only the device, so that the directory shows before any network call. It never rejects. */
export function restoreSession(): Promise<void> {
  return (restoring ??= restore().catch((error: unknown) => {
    reportUnexpected(error);
    restoring = undefined;
    useSession.setState({ isRestored: true, isUnreadable: true });
  }));
}

export async function signIn(tokens: Tokens): Promise<void> {
  // Ending later, it would clear what is stored below.
  await restoring;
  await turns.runExclusive(async () => {
    epoch++;
    useSession.setState({ isUnreadable: false });
    await changeDeviceSettings({ owesSignOut: false });
    await saveTokens(tokens);
    await open(tokens);
  });
}

/** Takes effect on the device at once. The server is told now or at the next chance. */
export async function signOut(): Promise<void> {
  epoch++;
  closeApiSession();
  forgetSpentProof();
  forbidResuming();
  const wiped = Promise.all([
    storage.remove([ACCOUNT_KEY]).catch(reportUnexpected),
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
  if (useSession.getState().isUnreadable) await restoreSession();
  const { account, isUnreadable } = useSession.getState();
  if (!account) return isUnreadable ? undefined : settleWithServer();
  keepStorage();
  return account.isMember ? syncNow() : queryClient.prefetchQuery(meQuery);
}
