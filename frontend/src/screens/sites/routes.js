import SiteEditScreen from './SiteEditScreen';
import SitesScreen from './SitesScreen';

export const siteRoutes = [
  { name: 'Sites', component: SitesScreen, leastRole: 'manager' },
  { name: 'SiteEdit', component: SiteEditScreen, leastRole: 'manager', fullScreen: true },
];
