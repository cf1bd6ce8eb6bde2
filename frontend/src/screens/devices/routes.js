import DevicesScreen from './DevicesScreen';
import ThisPhoneScreen from './ThisPhoneScreen';

export const deviceRoutes = [
  { name: 'ThisPhone', component: ThisPhoneScreen },
  { name: 'Devices', component: DevicesScreen, leastRole: 'admin' },
];
