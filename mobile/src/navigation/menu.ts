import type { IconName } from '@/components/Icon';
import type { AdminRoutes, TabRoutes } from './routes';

export const tabIcons: Record<keyof TabRoutes, IconName> = {
  Directory: 'search',
  Celebrations: 'gift',
  Groups: 'users',
  Profile: 'user',
  Admin: 'shield',
};

/** The admin's pages, in the order that the Admin tab lists them. */
export const adminPages = [
  { route: 'Inbox', icon: 'inbox' },
  { route: 'Dashboard', icon: 'bar-chart-2' },
  { route: 'ManagePeople', icon: 'user' },
  { route: 'ManageFamilies', icon: 'home' },
  { route: 'ManageGroups', icon: 'users' },
  { route: 'Announce', icon: 'send' },
  { route: 'Csv', icon: 'file-text' },
  { route: 'Users', icon: 'key' },
  { route: 'Visibility', icon: 'eye' },
  { route: 'Church', icon: 'map-pin' },
  { route: 'ActionLog', icon: 'clock' },
] as const satisfies { route: keyof AdminRoutes; icon: IconName }[];
