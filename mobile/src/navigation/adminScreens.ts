import { lazy, type ComponentType } from 'react';
import type * as screens from '@/screens/admin';

type Screens = typeof screens;

/** Members never run the admin's code, so it is loaded at first use, as one file. */
function later<Name extends keyof Screens>(name: Name): Screens[Name] {
  return lazy(async () => ({
    default: (await import('@/screens/admin'))[name] as ComponentType,
  })) as unknown as Screens[Name];
}

export const AdminHome = later('AdminHomeScreen');

export const adminScreens = {
  Inbox: later('InboxScreen'),
  ManagePeople: later('ManagePeopleScreen'),
  EditPerson: later('EditPersonScreen'),
  ManageFamilies: later('ManageFamiliesScreen'),
  EditFamily: later('EditFamilyScreen'),
  ManageGroups: later('ManageGroupsScreen'),
  EditGroup: later('EditGroupScreen'),
  Users: later('UsersScreen'),
  Visibility: later('VisibilityScreen'),
  Church: later('ChurchScreen'),
  Csv: later('CsvScreen'),
  Announce: later('AnnounceScreen'),
  Dashboard: later('DashboardScreen'),
  ActionLog: later('ActionLogScreen'),
};
