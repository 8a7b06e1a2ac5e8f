import type { ComponentType, ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { CelebrationsScreen } from '@/screens/celebrations/CelebrationsScreen';
import { DirectoryScreen } from '@/screens/directory/DirectoryScreen';
import { FamiliesScreen } from '@/screens/families/FamiliesScreen';
import { FamilyScreen } from '@/screens/families/FamilyScreen';
import { GroupScreen } from '@/screens/groups/GroupScreen';
import { GroupsScreen } from '@/screens/groups/GroupsScreen';
import { JoinScreen } from '@/screens/joining/JoinScreen';
import { NoticesScreen } from '@/screens/notices/NoticesScreen';
import { PersonScreen } from '@/screens/person/PersonScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { RequestChangeScreen } from '@/screens/profile/RequestChangeScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { InvitationChoice } from '@/screens/signIn/InvitationChoice';
import { SetupScreen } from '@/screens/signIn/SetupScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { adminScreen } from './adminScreen';
import type { ScreenName } from './routes';

export type Visitor = 'stranger' | 'applicant' | 'member' | 'admin';
type Menu = 'tabBar' | 'sideBar' | 'admin';

export interface Screen {
  /** Its web address, clear of the API's. */
  path: string;
  openTo: Visitor[];
  /** A function, so that a screen's code first runs when it is opened. */
  component: () => ComponentType<never>;
  menu?: { icon: IconName; listedIn: Menu[] };
  /** The entry that stays marked while this screen is open, in a menu that does not list it. */
  under?: ScreenName;
  /** The tab bar stays under it. A form takes that room for its keyboard. */
  keepsTabs?: true;
}

const members: Visitor[] = ['member', 'admin'];
const tab = (icon: IconName): Screen['menu'] => ({ icon, listedIn: ['tabBar', 'sideBar'] });
const sideBar = (icon: IconName): Screen['menu'] => ({ icon, listedIn: ['sideBar'] });

function admin(path: string, component: Screen['component'], icon?: IconName): Screen {
  const menu: Screen['menu'] = icon && { icon, listedIn: ['admin'] };
  return { path: `manage/${path}`, openTo: ['admin'], component, menu };
}

const AdminHome = adminScreen('AdminHomeScreen')();

function AdminTab(): ReactElement {
  return <AdminHome pages={menuOf('admin', 'admin')} />;
}

function InvitationOrJoin(): ReactElement {
  return (
    <InvitationChoice>
      <JoinScreen />
    </InvitationChoice>
  );
}

/** Every screen, in the order that the menus list them. */
export const screens: Record<ScreenName, Screen> = {
  SignIn: { path: 'sign-in', openTo: ['stranger'], component: () => SignInScreen },
  Setup: { path: 'setup', openTo: ['stranger'], component: () => SetupScreen },
  Join: { path: 'join', openTo: ['applicant'], component: () => InvitationOrJoin },

  Directory: { path: '', openTo: members, component: () => DirectoryScreen, menu: tab('search') },
  Person: { path: 'people/:id', openTo: members, component: () => PersonScreen, keepsTabs: true },
  Families: {
    path: 'families',
    openTo: members,
    component: () => FamiliesScreen,
    menu: sideBar('home'),
    keepsTabs: true,
  },
  Family: {
    path: 'families/:id',
    openTo: members,
    component: () => FamilyScreen,
    under: 'Families',
    keepsTabs: true,
  },
  Celebrations: {
    path: 'celebrations',
    openTo: members,
    component: () => CelebrationsScreen,
    menu: tab('gift'),
  },
  Groups: { path: 'groups', openTo: members, component: () => GroupsScreen, menu: tab('users') },
  Group: {
    path: 'groups/:id',
    openTo: members,
    component: () => GroupScreen,
    under: 'Groups',
    keepsTabs: true,
  },
  Notices: {
    path: 'notices',
    openTo: members,
    component: () => NoticesScreen,
    menu: sideBar('bell'),
    under: 'Profile',
    keepsTabs: true,
  },
  Profile: { path: 'profile', openTo: members, component: () => ProfileScreen, menu: tab('user') },
  RequestChange: {
    path: 'profile/change',
    openTo: members,
    component: () => RequestChangeScreen,
    under: 'Profile',
  },
  Settings: {
    path: 'settings',
    openTo: ['applicant', ...members],
    component: () => SettingsScreen,
    menu: sideBar('settings'),
    under: 'Profile',
    keepsTabs: true,
  },

  Admin: { path: 'manage', openTo: ['admin'], component: () => AdminTab, menu: tab('shield') },
  Inbox: admin('inbox', adminScreen('InboxScreen'), 'inbox'),
  Dashboard: admin('dashboard', adminScreen('DashboardScreen'), 'bar-chart-2'),
  ManagePeople: admin('people', adminScreen('ManagePeopleScreen'), 'user'),
  EditPerson: { ...admin('people/:id', adminScreen('EditPersonScreen')), under: 'ManagePeople' },
  ManageFamilies: admin('families', adminScreen('ManageFamiliesScreen'), 'home'),
  EditFamily: {
    ...admin('families/:id', adminScreen('EditFamilyScreen')),
    under: 'ManageFamilies',
  },
  ManageGroups: admin('groups', adminScreen('ManageGroupsScreen'), 'users'),
  EditGroup: { ...admin('groups/:id', adminScreen('EditGroupScreen')), under: 'ManageGroups' },
  Invitations: admin('invitations', adminScreen('InvitationsScreen'), 'user-plus'),
  Announce: admin('announce', adminScreen('AnnounceScreen'), 'send'),
  Csv: admin('csv', adminScreen('CsvScreen'), 'file-text'),
  PaperDirectory: admin('paper', adminScreen('PaperDirectoryScreen'), 'printer'),
  Users: admin('users', adminScreen('UsersScreen'), 'key'),
  Visibility: admin('visibility', adminScreen('VisibilityScreen'), 'eye'),
  Church: admin('church', adminScreen('ChurchScreen'), 'map-pin'),
  ActionLog: admin('log', adminScreen('ActionLogScreen'), 'clock'),
};

export const screenNames = Object.keys(screens) as ScreenName[];

export function isTab(name: ScreenName): boolean {
  return screens[name].menu?.listedIn.includes('tabBar') ?? false;
}

export function screensOpenTo(visitor: Visitor): ScreenName[] {
  return screenNames.filter((name) => screens[name].openTo.includes(visitor));
}

export function menuOf(menu: Menu, visitor: Visitor): { name: ScreenName; icon: IconName }[] {
  return screensOpenTo(visitor).flatMap((name) => {
    const entry = screens[name].menu;
    return entry?.listedIn.includes(menu) ? { name, icon: entry.icon } : [];
  });
}
