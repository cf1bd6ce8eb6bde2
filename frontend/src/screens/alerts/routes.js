import AlertDetailScreen from './AlertDetailScreen';
import AlertGroupScreen from './AlertGroupScreen';
import AlertsScreen from './AlertsScreen';

export const alertRoutes = [
  { name: 'Alerts', component: AlertsScreen },
  { name: 'AlertDetail', component: AlertDetailScreen },
  { name: 'AlertGroup', component: AlertGroupScreen },
];
