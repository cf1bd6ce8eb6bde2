import { normalizeUuid } from '../beacons/identity.js';
import { perRecord } from '../perRecord.js';
import { everyWordTest } from '../search.js';
import { foldText } from '../text.js';
import { statusAt } from '../tracking/index.js';
import { homeSiteIdOf, silenceOf } from './whereabouts.js';

export const NO_FILTERS = { search: '', status: null, concern: null, tagId: null, siteId: null };

/** Reasons, other than its status, to look at an asset. */
const CONCERNS = {
  missing: (asset) => asset.missingSince != null,
  unheard: (asset, { sitesById, now }) =>
    silenceOf(asset, sitesById.get(homeSiteIdOf(asset)), now) === 'unheard',
  noBeacon: (asset) => asset.beaconUuid == null,
};

const PUNCTUATION = /[-_./#]/g;

// Serial numbers are typed with and without their punctuation, so both spellings are searched.
const searchTextOf = perRecord(({ name, serial }) => {
  const text = foldText(`${name} ${serial ?? ''}`);
  return `${text} ${text.replace(PUNCTUATION, '')}`;
});

/** Every word must appear in the name or serial number. A pasted UUID finds the assets that use it. */
function searchTest(search) {
  const hasEveryWord = everyWordTest(search);
  const uuid = normalizeUuid(search);
  return (asset) => hasEveryWord(searchTextOf(asset)) || (uuid !== null && asset.beaconUuid === uuid);
}

/** The assets that pass every filter, in their given order. `world` is `{ sitesById, now }`. */
export function filterAssets(assets, { search = '', status, concern, tagId, siteId }, world) {
  const tests = [
    status && ((asset) => statusAt(asset, world.now) === status),
    concern && ((asset) => CONCERNS[concern](asset, world)),
    tagId && ((asset) => asset.tagIds.includes(tagId)),
    siteId && ((asset) => homeSiteIdOf(asset) === siteId),
    search.trim() && searchTest(search),
  ].filter(Boolean);
  return tests.length === 0 ? assets : assets.filter((asset) => tests.every((passes) => passes(asset)));
}

export function hasFilters({ search, status, concern, tagId, siteId }) {
  return Boolean(search.trim() || status || concern || tagId || siteId);
}

export function countByStatus(assets, now) {
  const counts = { on_site: 0, off_site: 0, unknown: 0 };
  for (const asset of assets) counts[statusAt(asset, now)] += 1;
  return counts;
}

export function countByConcern(assets, world) {
  const count = (applies) => assets.reduce((sum, asset) => sum + Number(applies(asset, world)), 0);
  return Object.fromEntries(Object.entries(CONCERNS).map(([concern, applies]) => [concern, count(applies)]));
}
