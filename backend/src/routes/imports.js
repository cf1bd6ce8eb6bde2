import { importAssetsSchema } from '@picket/core';
import { importAssets } from '../services/imports.js';

export const importRoutes = {
  importAssets: { access: 'manager', schema: importAssetsSchema, run: importAssets },
};
