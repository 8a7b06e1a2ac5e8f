import { create } from 'zustand';
import { askPermission, readPermission, type AlertPermission } from '@/platform/alertAccess';

/** `null` until the system has been read. */
export const useAlertPermission = create<{ permission: AlertPermission | null }>(() => ({
  permission: null,
}));

/** The user can change it in the system's settings at any time. */
export async function checkAlertPermission(): Promise<AlertPermission> {
  const permission = await readPermission();
  if (permission !== useAlertPermission.getState().permission)
    useAlertPermission.setState({ permission });
  return permission;
}

/** Call it straight from a press, the only time that Safari shows its question. */
export async function askForAlerts(): Promise<void> {
  if (useAlertPermission.getState().permission === 'askable')
    useAlertPermission.setState({ permission: await askPermission() });
}
