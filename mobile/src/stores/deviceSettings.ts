import { chooseLanguage, type Language } from '@church-directory/core';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { setServerAddress } from '@/api/transport';
import { setLanguage } from '@/i18n';
import { ownServerAddress } from '@/platform/credentials';
import { reportUnexpected } from '@/platform/reportError';
import { storage } from '@/platform/storage';
import { readJson } from './readJson';

const KEY = 'device';

/** What outlives a sign-out. */
interface DeviceSettings {
  serverAddress: string | null;
  /** `null` follows the system. */
  language: Language | null;
  /** The user signed out while the server could not be told. */
  owesSignOut: boolean;
  hasSeenHomeScreenTip: boolean;
  /** Firefox puts the question to the user, so it is asked once. */
  hasAskedToKeepStorage: boolean;
}

export const useDeviceSettings = create<DeviceSettings>(() => ({
  serverAddress: ownServerAddress,
  language: null,
  owesSignOut: false,
  hasSeenHomeScreenTip: false,
  hasAskedToKeepStorage: false,
}));

function apply(changes: Partial<DeviceSettings>): void {
  useDeviceSettings.setState(changes);
  const { serverAddress, language } = useDeviceSettings.getState();
  setServerAddress(serverAddress);
  setLanguage(language ?? chooseLanguage(getLocales().map(({ languageTag }) => languageTag)));
}

/** The defaults hold until the device answers. It rejects if the device cannot be read. */
export async function restoreDeviceSettings(): Promise<void> {
  apply({});
  apply((await readJson<Partial<DeviceSettings>>(KEY)) ?? {});
}

/** With storage full, the change holds until the app is closed. */
export async function changeDeviceSettings(changes: Partial<DeviceSettings>): Promise<void> {
  apply(changes);
  await storage.set(KEY, JSON.stringify(useDeviceSettings.getState())).catch(reportUnexpected);
}
