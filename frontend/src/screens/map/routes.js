import MapScreen from './MapScreen';

// iOS 26 goes back on a swipe from anywhere, which is also how a map is panned.
export const mapRoutes = [
  { name: 'Map', component: MapScreen, options: { fullScreenGestureEnabled: false } },
];
