import type {
  DeviceRegistration,
  Language,
  PreferenceChanges,
  Preferences,
} from '@church-directory/core';
import { call } from './client';

export function changePreferences(changes: PreferenceChanges): Promise<Preferences> {
  return call('PATCH /me', { body: changes });
}

export function reportLanguage(language: Language): Promise<Preferences> {
  return call('PATCH /me', { body: { language }, skipSync: true });
}

export function reportDevice(registration: DeviceRegistration): Promise<void> {
  return call('POST /devices', { body: registration, skipSync: true });
}
