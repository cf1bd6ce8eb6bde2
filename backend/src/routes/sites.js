import { recordIdSchema, saveSiteSchema } from '@picket/core';
import { deleteSite, saveSite } from '../services/sites.js';

export const siteRoutes = {
  saveSite: { access: 'manager', schema: saveSiteSchema, run: saveSite },
  deleteSite: { access: 'manager', schema: recordIdSchema, run: deleteSite },
};
