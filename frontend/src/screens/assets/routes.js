import AssetDetailScreen from './AssetDetailScreen';
import AssetEditScreen from './AssetEditScreen';
import AssetsScreen from './AssetsScreen';

export const assetRoutes = [
  { name: 'Assets', component: AssetsScreen },
  { name: 'AssetDetail', component: AssetDetailScreen },
  { name: 'AssetEdit', component: AssetEditScreen, leastRole: 'manager', fullScreen: true },
];
