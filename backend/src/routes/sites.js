import { recordIdSchema, saveSiteSchema } from '@picket/core';
import { deleteSite, saveSite } from '../services/sites.js';

// Both may place every asset again.
const options = { timeoutSeconds: 300 };

export const siteRoutes = {
  saveSite: { access: 'manager', schema: saveSiteSchema, run: saveSite, options },
  deleteSite: { access: 'manager', schema: recordIdSchema, run: deleteSite, options },
};
