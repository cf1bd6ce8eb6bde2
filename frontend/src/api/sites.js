import { callFunction } from './client';

export const saveSite = (firebase, site) => callFunction(firebase, 'saveSite', site);

export const deleteSite = (firebase, id) => callFunction(firebase, 'deleteSite', { id });
