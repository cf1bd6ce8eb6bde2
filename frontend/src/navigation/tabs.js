/** Each tab is a stack that starts at its `home` screen, and shows to those who may open that screen. */
export const TABS = [
  { name: 'AssetsTab', home: 'Assets', icon: 'cube' },
  { name: 'MapTab', home: 'Map', icon: 'map' },
  { name: 'AlertsTab', home: 'Alerts', icon: 'notifications' },
  { name: 'SitesTab', home: 'Sites', icon: 'business' },
  { name: 'SettingsTab', home: 'Settings', icon: 'settings' },
];
