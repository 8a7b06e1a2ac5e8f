import { chooseLanguage, type Language } from '@church-directory/core';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { setServerAddress } from '@/api/transport';
import { speak } from '@/i18n';
import { ownServerAddress } from '@/platform/credentials';
import { storage } from '@/platform/storage';

const KEY = 'device';

/** What outlives a sign-out. */
interface DeviceSettings {
  serverAddress: string | null;
  /** `null` follows the system. */
  language: Language | null;
  /** The user signed out while the server could not be told. */
  owesSignOut: boolean;
}

export const useDeviceSettings = create<DeviceSettings>(() => ({
  serverAddress: ownServerAddress,
  language: null,
  owesSignOut: false,
}));

function apply(changes: Partial<DeviceSettings>): void {
  useDeviceSettings.setState(changes);
  const { serverAddress, language } = useDeviceSettings.getState();
  setServerAddress(serverAddress);
  speak(language ?? chooseLanguage(getLocales().map(({ languageTag }) => languageTag)));
}

export async function restoreDeviceSettings(): Promise<void> {
  apply(
    await storage
      .get(KEY)
      .then((text) => JSON.parse(text ?? '{}') as Partial<DeviceSettings>)
      .catch(() => ({})),
  );
}

/** With storage full, the change holds until the app is closed. */
export async function changeDeviceSettings(changes: Partial<DeviceSettings>): Promise<void> {
  apply(changes);
  await storage.set(KEY, JSON.stringify(useDeviceSettings.getState())).catch(() => {});
}
