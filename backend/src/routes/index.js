import { alertRoutes } from './alerts.js';
import { assetRoutes } from './assets.js';
import { deviceRoutes } from './devices.js';
import { importRoutes } from './imports.js';
import { joinCodeRoutes } from './joinCodes.js';
import { memberRoutes } from './members.js';
import { organizationRoutes } from './organizations.js';
import { sightingRoutes } from './sightings.js';
import { siteRoutes } from './sites.js';
import { tagRoutes } from './tags.js';

/**
 * Every callable: `{ access, schema, run }` by name. Any function may also have deployment `options`, be
 * marked `sends` if it needs the senders' secrets, or `urgent` if an instance is kept warm for it.
 */
export const routes = {
  ...alertRoutes,
  ...assetRoutes,
  ...deviceRoutes,
  ...importRoutes,
  ...joinCodeRoutes,
  ...memberRoutes,
  ...organizationRoutes,
  ...sightingRoutes,
  ...siteRoutes,
  ...tagRoutes,
};
