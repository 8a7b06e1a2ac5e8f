import type { DeviceRegistration } from '@church-directory/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** `askable`: the system would show its question. `blocked`: only its settings can allow alerts. */
export type AlertPermission = 'granted' | 'askable' | 'blocked' | 'unsupported';

function permissionOf(reply: { granted: boolean; canAskAgain: boolean }): AlertPermission {
  if (reply.granted) return 'granted';
  return reply.canAskAgain ? 'askable' : 'blocked';
}

export async function readPermission(): Promise<AlertPermission> {
  return permissionOf(await Notifications.getPermissionsAsync());
}

export async function askPermission(): Promise<AlertPermission> {
  return permissionOf(await Notifications.requestPermissionsAsync());
}

export const devicePlatform: DeviceRegistration['platform'] =
  Platform.OS === 'ios' ? 'ios' : 'android';

/** `null` where a token would take a vendor: on Android it comes from Firebase. */
export async function readDeviceToken(): Promise<string | null> {
  if (devicePlatform !== 'ios') return null;
  return (await Notifications.getDevicePushTokenAsync()).data as string;
}
