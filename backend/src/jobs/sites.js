import { placeAssetsAgain } from '../services/placement.js';

export const placeAssets = { name: 'placeAssets', run: placeAssetsAgain };
