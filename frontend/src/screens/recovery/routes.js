import FindItScreen from './FindItScreen';
import RollCallScreen from './RollCallScreen';

export const recoveryRoutes = [
  { name: 'FindIt', component: FindItScreen, fullScreen: true },
  { name: 'RollCall', component: RollCallScreen, fullScreen: true },
];
