import { deleteMovements, retagAlerts } from './assets.js';
import { signOutFormerMember } from './members.js';
import { eraseOrganization } from './organizations.js';
import { placeAssets } from './sites.js';
import { stripTag } from './tags.js';

/** Every job: `{ name, run }`. The name is stored, and is how the schedule finds a job that was cut short. */
export const jobs = [
  deleteMovements,
  eraseOrganization,
  placeAssets,
  retagAlerts,
  signOutFormerMember,
  stripTag,
];
