import type { DeviceRegistration, Language, PreferenceChanges } from '@church-directory/core';
import { api } from './client';

export function changePreferences(changes: PreferenceChanges): Promise<void> {
  return api.patch('/me', changes);
}

export function reportLanguage(language: Language): Promise<void> {
  return api.patch('/me', { language }, { skipSync: true });
}

export function reportDevice(registration: DeviceRegistration): Promise<void> {
  return api.post('/devices', registration, { skipSync: true });
}
