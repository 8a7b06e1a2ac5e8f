import type { DeviceRegistration } from '@church-directory/core';
import type { AlertPermission } from './alertAccess';

const permissions = { granted: 'granted', default: 'askable', denied: 'blocked' } as const;

// Safari on an iPhone has notifications only in an app added to the home screen.
const isSupported = () => 'Notification' in window && 'serviceWorker' in navigator;

export function readPermission(): Promise<AlertPermission> {
  return Promise.resolve(isSupported() ? permissions[Notification.permission] : 'unsupported');
}

export async function askPermission(): Promise<AlertPermission> {
  return permissions[await Notification.requestPermission()];
}

export const devicePlatform: DeviceRegistration['platform'] = 'web';

/** A browser's push subscription would go through its maker's servers. */
export function readDeviceToken(): Promise<string | null> {
  return Promise.resolve(null);
}
