import { alertRoutes } from '../screens/alerts/routes';
import { assetRoutes } from '../screens/assets/routes';
import { deviceRoutes } from '../screens/devices/routes';
import { mapRoutes } from '../screens/map/routes';
import { recoveryRoutes } from '../screens/recovery/routes';
import { registerRoutes } from '../screens/registers/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { siteRoutes } from '../screens/sites/routes';
import { tagRoutes } from '../screens/tags/routes';
import { teamRoutes } from '../screens/team/routes';

/** Every screen behind sign-in: `{ name, component, leastRole, fullScreen }`, and any `options` of its stack. */
export const routes = [
  ...alertRoutes,
  ...assetRoutes,
  ...deviceRoutes,
  ...mapRoutes,
  ...recoveryRoutes,
  ...registerRoutes,
  ...settingsRoutes,
  ...siteRoutes,
  ...tagRoutes,
  ...teamRoutes,
];
