import notifee, { EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import { openURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { fetchChanges } from '@/api/account';
import { reportDevice } from '@/api/notifications';
import { useNoticeDelivery } from '@/hooks/useNoticeDelivery';
import { setLanguage } from '@/i18n';
import { defineBackgroundSync } from '@/stores/copy/backgroundSync';
import { clearAlerts, deliverNotices } from '@/stores/alerts/noticeDelivery';
import { LocalPushGateway } from '@/stores/alerts/pushGateway';
import { useQueue } from '@/stores/queue/queue';
import { signOut, useSession } from '@/stores/session/session';
import { useSync } from '@/stores/copy/sync';
import { openUserStorage } from '@/stores/session/userStorage';
import { copyOf } from '../support/copies';

jest.mock('@/api/account');
jest.mock('@/api/notifications');
jest.mock('@/api/signIn');
jest.mock('@/stores/copy/photos', () => ({ prunePhotos: async () => {} }));

const EIGHT = '2027-01-07T14:00:00Z';
const ID = 'birthday:person-0:2027-01-07';
const account = { userId: 'user-1', email: 'mel@example.org', isMember: true };
const birthday = {
  id: ID,
  kind: 'birthday',
  title: 'Birthday: Ana Ruiz',
  body: 'Today',
  personId: 'person-0',
};
const announcement = (title, body = 'At noon') => ({
  id: `announcement:${title}`,
  kind: 'announcement',
  title,
  body,
  personId: null,
});

/** The phone's side of Notifee, behind Notifee's own checks of what it is given. */
const waiting = new Map();
let sounded;
notifee.displayNotification.mockImplementation(
  async (alert) => void sounded.push(validateNotification(alert)),
);
notifee.createTriggerNotification.mockImplementation(async (alert, trigger) => {
  waiting.set(alert.id, { ...validateNotification(alert), ...validateTrigger(trigger) });
});
notifee.getTriggerNotificationIds.mockImplementation(async () => [...waiting.keys()]);
notifee.cancelTriggerNotification.mockImplementation(async (id) => void waiting.delete(id));
notifee.cancelAllNotifications.mockImplementation(async () => waiting.clear());

const titles = () => sounded.map(({ title }) => title);
const permit = (granted) =>
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain: false });

function soundWhatIsDue() {
  for (const [id, alert] of waiting)
    if (alert.timestamp <= Date.now()) {
      waiting.delete(id);
      sounded.push(alert);
    }
}

/** A member who follows Ana, whose birthday is tomorrow. */
function followingAna() {
  const copy = copyOf(1);
  copy.people[0].birthday = '--01-07';
  return { ...copy, follows: [{ userId: 'user-1', personId: 'person-0' }] };
}

function synced(change = () => {}) {
  const copy = followingAna();
  change(copy);
  useSync.setState({ copy });
  return deliverNotices();
}
const withNotices =
  (...notices) =>
  (copy) =>
    (copy.notices = notices);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T15:00:00Z'), advanceTimers: true });
  await clearAlerts();
  await AsyncStorage.clear();
  jest.clearAllMocks();
  sounded = [];
  setLanguage('en');
  permit(true);
  openUserStorage('user-1');
  useSession.setState({ account });
  useQueue.setState({ entries: [] });
});

test('acceptance check 8: a closed phone alerts at 08:00 church time, and not again when the notice comes', async () => {
  await synced();
  await synced();
  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
  expect(waiting.get(ID).timestamp).toBe(Date.parse(EIGHT));

  jest.setSystemTime(new Date(EIGHT));
  soundWhatIsDue();
  await synced();
  await synced(withNotices(birthday));
  expect(titles()).toEqual(['Birthday: Ana Ruiz']);

  jest.setSystemTime(new Date('2027-01-08T15:00:00Z'));
  await synced(withNotices(birthday));
  expect([...waiting.keys()]).toEqual(['birthday:person-0:2028-01-07']);
});

test('a launch sets again the alarms that a force-stop dropped, though Notifee still lists them', async () => {
  await synced();
  notifee.createTriggerNotification.mockClear();
  const notifeeModule = jest.requireMock('@notifee/react-native');
  let deliverAfterLaunch;
  jest.isolateModules(() => {
    jest.doMock('@notifee/react-native', () => notifeeModule);
    require('expo-notifications').getPermissionsAsync.mockResolvedValue({ granted: true });
    require('@/stores/session/userStorage').openUserStorage('user-1');
    require('@/stores/copy/sync').useSync.setState({ copy: followingAna() });
    deliverAfterLaunch = require('@/stores/alerts/noticeDelivery').deliverNotices;
  });
  await deliverAfterLaunch();
  await deliverAfterLaunch();
  expect(notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id)).toEqual([ID]);
});

test('the date in an alert’s id leaves the device when its person makes the birthday private', async () => {
  await synced(withNotices(birthday));
  expect(await AsyncStorage.getItem('user/user-1/alerts')).toContain(ID);
  await synced((copy) => delete copy.people[0].birthday);
  expect(await AsyncStorage.getItem('user/user-1/alerts')).not.toContain('01-07');
});

test('an alert that a dozing phone still holds stays, until the server’s notice takes its place', async () => {
  await synced();
  jest.setSystemTime(new Date('2027-01-07T14:05:00Z'));
  await synced();
  expect([...waiting.keys()]).toEqual([ID]);
  await synced(withNotices(birthday));
  soundWhatIsDue();
  expect(titles()).toEqual(['Birthday: Ana Ruiz']);
});

test('a birthday that has passed is not announced as today’s', async () => {
  await synced((copy) => (copy.follows = []));
  jest.setSystemTime(new Date('2027-01-09T15:00:00Z'));
  await synced(withNotices(birthday));
  expect(sounded).toEqual([]);
});

test.each([
  ['an unfollow', (copy) => (copy.follows = [])],
  [
    'an unfollow that is still queued',
    () =>
      useQueue.setState({
        entries: [{ write: { kind: 'follow', personId: 'person-0', isFollowing: false } }],
      }),
  ],
  ['archiving', (copy) => (copy.people[0].status = 'archived')],
  ['erasure', (copy) => (copy.people = [])],
  ['turning birthday alerts off', (copy) => (copy.viewer.preferences.birthdayAlerts = false)],
])(
  '%s cancels the scheduled alert, and undoing it brings the alert back',
  async (_name, change) => {
    await synced();
    await synced(change);
    expect(waiting.size).toBe(0);
    useQueue.setState({ entries: [] });
    await synced();
    expect([...waiting.keys()]).toEqual([ID]);
  },
);

test('a new name, language, time zone or birthday reschedules the alert', async () => {
  await synced();
  setLanguage('es');
  await synced((copy) => (copy.people[0].lastName = 'Paz'));
  expect(waiting.get(ID).title).toBe('Cumpleaños: Ana Paz');
  await synced((copy) => (copy.viewer.church.timeZone = 'Europe/Madrid'));
  expect(waiting.get(ID).timestamp).toBe(Date.parse('2027-01-07T07:00:00Z'));
  await synced((copy) => (copy.people[0].birthday = '--02-29'));
  expect([...waiting.keys()]).toEqual(['birthday:person-0:2027-02-28']);
});

test('of many follows, the soonest fifty are scheduled', async () => {
  await synced((copy) => {
    copy.people = copyOf(90).people.map((person, at) => ({
      ...person,
      birthday: `--${new Date(Date.UTC(2027, 3, 90 - at)).toISOString().slice(5, 10)}`,
    }));
    copy.follows = copy.people.map(({ id }) => ({ userId: 'user-1', personId: id }));
  });
  const dates = [...waiting.keys()].map((id) => id.slice(-10));
  expect([dates.length, dates[0], dates[49]]).toEqual([50, '2027-04-01', '2027-05-20']);
});

test('hiding birthdays leaves no date among the device’s alerts', async () => {
  await synced(withNotices({ ...birthday, id: 'birthday:person-0:2026-01-07' }));
  await synced((copy) => {
    delete copy.people[0].birthday;
    copy.viewer.hiddenFields.push('birthday');
  });
  expect(waiting.size).toBe(0);
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain('01-07');
});

test('old notices stay silent on a new device, and a long absence sounds only the last few', async () => {
  const notices = [...'987654321'].map((title) => announcement(title));
  await synced(withNotices(...notices.slice(-1)));
  expect(sounded).toEqual([]);
  await Promise.all([synced(withNotices(...notices)), deliverNotices()]);
  expect(titles()).toEqual([...'56789']);
});

test('without permission nothing sounds or is asked, and allowing it later replays nothing', async () => {
  permit(false);
  await synced();
  await synced(withNotices(announcement('Lunch')));
  expect(waiting.size).toBe(0);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(reportDevice).not.toHaveBeenCalled();
  permit(true);
  await synced(withNotices(announcement('Lunch')));
  expect([sounded, waiting.size]).toEqual([[], 1]);
});

test('announcement alerts can be turned off', async () => {
  await synced();
  await synced((copy) => {
    copy.notices = [announcement('Lunch')];
    copy.viewer.preferences.announcementAlerts = false;
  });
  expect(sounded).toEqual([]);
});

test('the gateway records what it sends, as plain text, and only to the user who is signed in', async () => {
  await synced();
  const gateway = new LocalPushGateway();
  await gateway.send({ userId: 'someone-else', noticeId: 'a' }, 'Private', 'Not for Mel');
  await gateway.send({ userId: 'user-1', noticeId: 'b' }, 'Q&A', '<b>Noon</b>');
  expect(gateway.sent).toMatchObject([{ title: 'Q&A', body: '<b>Noon</b>' }]);
  expect(sounded).toMatchObject([
    Platform.select({
      ios: { id: 'b', title: 'Q&A', body: '<b>Noon</b>' },
      android: { id: 'b', title: 'Q&amp;A', body: '&lt;b>Noon&lt;/b>' },
    }),
  ]);
});

test('a device registers once, and Android never asks Firebase for a token', async () => {
  reportDevice.mockResolvedValue();
  await synced();
  await synced();
  const token = Platform.OS === 'ios' ? 'a'.repeat(64) : await AsyncStorage.getItem('installation');
  expect(reportDevice.mock.calls).toEqual([[{ token, platform: Platform.OS }]]);
  expect(Notifications.getDevicePushTokenAsync).toHaveBeenCalledTimes(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

test('signing out wipes scheduled alerts and stops the background task, also in the middle of a delivery', async () => {
  useSync.setState({ copy: followingAna() });
  renderHook(useNoticeDelivery);
  await deliverNotices();
  expect(waiting.size).toBe(1);
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalled();

  void synced((copy) => (copy.people[0].birthday = '--03-01'));
  await act(signOut);
  await deliverNotices();
  expect(waiting.size).toBe(0);
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
});

test('the background task syncs with no screen, sounds what came, and a tap opens Notices', async () => {
  await synced();
  await AsyncStorage.setItem('account', JSON.stringify(account));
  useSession.setState({ account: null });
  useSync.setState({ copy: null });
  fetchChanges.mockResolvedValue({
    ...followingAna(),
    full: true,
    notices: [announcement('Lunch')],
  });

  defineBackgroundSync();
  expect(await defineTask.mock.calls[0][1]()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(titles()).toEqual(['Lunch']);
  await notifee.onBackgroundEvent.mock.calls[0][0]({ type: EventType.PRESS });
  expect(openURL).toHaveBeenCalledWith('churchdirectory://notices');
});
