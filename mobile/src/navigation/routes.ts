import type { SocialReturn } from '@church-directory/core';
import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { personPaneAddresses } from './personPane';

export type TabRoutes = {
  /** With the person who is shown beside the list on a wide screen. */
  Directory: { personId?: string } | undefined;
  Celebrations: undefined;
  Groups: undefined;
  Profile: undefined;
  Admin: undefined;
};

/** An editor with the id `new` creates. */
export type AdminRoutes = {
  Inbox: undefined;
  ManagePeople: undefined;
  EditPerson: { id: string };
  ManageFamilies: undefined;
  EditFamily: { id: string };
  ManageGroups: undefined;
  EditGroup: { id: string };
  Users: undefined;
  Visibility: undefined;
  Church: undefined;
  Csv: undefined;
  Announce: undefined;
  Dashboard: undefined;
  ActionLog: undefined;
};

export type Routes = AdminRoutes & {
  SignIn: SocialReturn | undefined;
  Setup: { token?: string } | undefined;
  Join: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Person: { id: string };
  Families: undefined;
  Family: { id: string };
  Group: { id: string };
  RequestChange: undefined;
  Notices: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- likewise
    interface RootParamList extends Routes {}
  }
}

/** Web addresses, clear of the API's. A screen opened by its address has `home` behind it. */
export function addresses(home: keyof Routes): LinkingOptions<Routes> {
  return {
    prefixes: ['churchdirectory://'],
    ...personPaneAddresses,
    config: {
      initialRouteName: home,
      screens: {
        SignIn: 'sign-in',
        Setup: 'setup',
        Join: 'join',
        Tabs: {
          screens: {
            Directory: '',
            Celebrations: 'celebrations',
            Groups: 'groups',
            Profile: 'profile',
            Admin: 'manage',
          },
        },
        Person: 'people/:id',
        Families: 'families',
        Family: 'families/:id',
        Group: 'groups/:id',
        RequestChange: 'profile/change',
        Notices: 'notices',
        Settings: 'settings',
        Inbox: 'manage/inbox',
        ManagePeople: 'manage/people',
        EditPerson: 'manage/people/:id',
        ManageFamilies: 'manage/families',
        EditFamily: 'manage/families/:id',
        ManageGroups: 'manage/groups',
        EditGroup: 'manage/groups/:id',
        Users: 'manage/users',
        Visibility: 'manage/visibility',
        Church: 'manage/church',
        Csv: 'manage/csv',
        Announce: 'manage/announce',
        Dashboard: 'manage/dashboard',
        ActionLog: 'manage/log',
      },
    },
  };
}
