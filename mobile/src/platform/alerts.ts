import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { createURL, openURL } from 'expo-linking';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { color } from '@/constants/theme';

export interface Alert {
  id: string;
  title: string;
  body: string;
}

/** The system's notifications. */
export interface Alerts {
  /** How many may wait at once. */
  scheduleLimit: number;
  show(alert: Alert): Promise<void>;
  /** `time` is in milliseconds and must be in the future. An alert with the same id is replaced. */
  schedule(alert: Alert, time: number): Promise<void>;
  /** The ids of the scheduled ones that have not sounded yet. */
  waiting(): Promise<string[]>;
  unschedule(id: string): Promise<void>;
  /** Removes them all, whether shown or waiting. */
  clear(): Promise<void>;
  /** Makes a tap on an alert open Notices. Call it once, at launch. */
  answerTaps(): void;
}

async function asNotification(alert: Alert): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'notices',
    name: t('screens.Notices'),
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  return {
    ...alert,
    ...asShown(alert),
    ios: { sound: 'default' },
    android: {
      channelId,
      smallIcon: 'notification_icon',
      color: color.teal,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
    },
  };
}

/** Notifee reads both texts as HTML on Android. */
function asShown({ title, body }: Alert): Pick<Alert, 'title' | 'body'> {
  const escape = (text: string) =>
    text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
  return Platform.OS === 'android' ? { title: escape(title), body: escape(body) } : { title, body };
}

async function openNotices({ type }: Event): Promise<void> {
  if (type === EventType.PRESS) await openURL(createURL('notices'));
}

export const alerts: Alerts = {
  // iOS keeps 64, and Notifee allows 50 on Android.
  scheduleLimit: 50,
  async show(alert) {
    await notifee.displayNotification(await asNotification(alert));
  },
  async schedule(alert, time) {
    await notifee.createTriggerNotification(await asNotification(alert), {
      type: TriggerType.TIMESTAMP,
      timestamp: time,
      // Wakes a dozing phone, and needs no permission for exact alarms.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  waiting: () => notifee.getTriggerNotificationIds(),
  unschedule: (id) => notifee.cancelTriggerNotification(id),
  clear: () => notifee.cancelAllNotifications(),
  answerTaps() {
    notifee.onForegroundEvent((event) => void openNotices(event));
    notifee.onBackgroundEvent(openNotices);
  },
};
