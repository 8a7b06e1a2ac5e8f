import '@/i18n/adminTexts';

export { ActionLogScreen } from './log/ActionLogScreen';
export { AdminHomeScreen } from './AdminHomeScreen';
export { AnnounceScreen } from './announce/AnnounceScreen';
export { ChurchScreen } from './church/ChurchScreen';
export { CsvScreen } from './csv/CsvScreen';
export { DashboardScreen } from './dashboard/DashboardScreen';
export { EditFamilyScreen } from './families/EditFamilyScreen';
export { ManageFamiliesScreen } from './families/ManageFamiliesScreen';
export { EditGroupScreen } from './groups/EditGroupScreen';
export { ManageGroupsScreen } from './groups/ManageGroupsScreen';
export { InboxScreen } from './inbox/InboxScreen';
export { InvitationsScreen } from './invitations/InvitationsScreen';
export { EditPersonScreen } from './people/EditPersonScreen';
export { ManagePeopleScreen } from './people/ManagePeopleScreen';
export { PaperDirectoryScreen } from './printing/PaperDirectoryScreen';
export { UsersScreen } from './users/UsersScreen';
export { VisibilityScreen } from './visibility/VisibilityScreen';
