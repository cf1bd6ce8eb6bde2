import ImportAssetsScreen from './ImportAssetsScreen';
import LinkBeaconsScreen from './LinkBeaconsScreen';

export const registerRoutes = [
  { name: 'ImportAssets', component: ImportAssetsScreen, leastRole: 'manager', fullScreen: true },
  { name: 'LinkBeacons', component: LinkBeaconsScreen, leastRole: 'manager', fullScreen: true },
];
