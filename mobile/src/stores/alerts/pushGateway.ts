import {
  birthdayAlertTime,
  birthdayNoticeId,
  birthdayMessage,
  type CalendarDate,
  type DeviceRegistration,
} from '@church-directory/core';
import { reportDevice } from '@/api/notifications';
import { currentLanguage } from '@/i18n';
import { alerts } from '@/platform/alerts';
import { findById } from '@/stores/copy/lookups';
import { useSync } from '@/stores/copy/sync';

/** The server has already chosen who hears what, so a device's audience is one user's notice. */
export interface AlertTarget {
  userId: string;
  noticeId: string;
}

export interface PushGateway {
  registerDevice(token: string, platform: DeviceRegistration['platform']): Promise<void>;
  send(audience: AlertTarget, title: string, body: string): Promise<void>;
  /** Alerts at 08:00 church time on `date` to this person's birthday, with the app closed too. */
  scheduleLocal(personId: string, date: CalendarDate): Promise<void>;
}

/** Needs no vendor: it records what it sends in memory, and shows it as the device's own notification. */
export class LocalPushGateway implements PushGateway {
  readonly sent: { audience: AlertTarget; title: string; body: string }[] = [];

  registerDevice(token: string, platform: DeviceRegistration['platform']): Promise<void> {
    return reportDevice({ token, platform });
  }

  async send(audience: AlertTarget, title: string, body: string): Promise<void> {
    if (audience.userId !== useSync.getState().copy?.viewer.userId) return;
    this.sent.push({ audience, title, body });
    await alerts.show({ id: audience.noticeId, title, body });
  }

  async scheduleLocal(personId: string, date: CalendarDate): Promise<void> {
    const { copy } = useSync.getState();
    const person = copy && findById(copy.people, personId);
    if (!person) return;
    await alerts.schedule(
      { id: birthdayNoticeId(personId, date), ...birthdayMessage(person, currentLanguage()) },
      birthdayAlertTime(copy.viewer.church, date),
    );
  }
}
