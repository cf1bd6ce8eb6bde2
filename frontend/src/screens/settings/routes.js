import DataDeletionScreen from './DataDeletionScreen';
import DeleteOrganizationScreen from './DeleteOrganizationScreen';
import OrganizationScreen from './OrganizationScreen';
import PasswordScreen from './PasswordScreen';
import ProfileScreen from './ProfileScreen';
import SettingsScreen from './SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Profile', component: ProfileScreen, fullScreen: true },
  { name: 'Password', component: PasswordScreen, fullScreen: true },
  { name: 'DataDeletion', component: DataDeletionScreen, fullScreen: true },
  { name: 'Organization', component: OrganizationScreen, leastRole: 'admin', fullScreen: true },
  { name: 'DeleteOrganization', component: DeleteOrganizationScreen, leastRole: 'admin', fullScreen: true },
];
