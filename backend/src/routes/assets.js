import { deleteAssetsSchema, markMissingSchema, saveAssetSchema, tagAssetsSchema } from '@picket/core';
import { saveAsset } from '../services/assets.js';
import { deleteAssets, markMissing, tagAssets } from '../services/assetSelections.js';

export const assetRoutes = {
  saveAsset: { access: 'manager', schema: saveAssetSchema, run: saveAsset },
  deleteAssets: { access: 'manager', schema: deleteAssetsSchema, run: deleteAssets },
  tagAssets: { access: 'manager', schema: tagAssetsSchema, run: tagAssets },
  markMissing: { access: 'manager', schema: markMissingSchema, run: markMissing },
};
