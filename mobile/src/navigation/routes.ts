import type { SocialReturn } from '@church-directory/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// The parameters that each screen takes. All else about a screen is in screens.tsx.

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
  /** With one of its lists open. */
  Invitations: { list?: string } | undefined;
  Users: undefined;
  Visibility: undefined;
  Church: undefined;
  Csv: undefined;
  PaperDirectory: undefined;
  Announce: undefined;
  Dashboard: undefined;
  /** The log's filters. They come from the address, so the screen checks them. */
  ActionLog: Partial<Record<'personId' | 'userId' | 'entity' | 'from' | 'to', string>> | undefined;
};

export type Routes = AdminRoutes & {
  SignIn: SocialReturn | undefined;
  Setup: { token?: string } | undefined;
  /** With the join code, from the church’s join link. */
  Join: { code?: string } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Person: { id: string };
  Families: undefined;
  Family: { id: string };
  Group: { id: string };
  RequestChange: undefined;
  Notices: undefined;
  Settings: undefined;
};

export type ScreenName = Exclude<keyof Routes, 'Tabs'> | keyof TabRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- likewise
    interface RootParamList extends Routes {}
  }
}
