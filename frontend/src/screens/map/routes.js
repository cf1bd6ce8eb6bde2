import MapScreen from './MapScreen';

export const mapRoutes = [{ name: 'Map', component: MapScreen }];
