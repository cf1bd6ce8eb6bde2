import { placeAssetsAgain } from '../services/placement.js';

export const placeAssets = { name: 'placeAssets', run: (ctx) => placeAssetsAgain(ctx) };

export const siteJobs = [placeAssets];
