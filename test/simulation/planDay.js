// The truth of a working day: where each asset is in each round, and what each phone hears.
import { MINUTE_MS, offsetBy, SECOND_MS } from '@picket/core';
import { BEACON_UUID, east, MORNING } from '../support/tracking.js';

export const ROUND_MS = 10 * MINUTE_MS;
export const SCANS_WITHIN_MS = 20 * SECOND_MS;

const SITE_SPACING_M = 4000;
const COOLDOWNS_MIN = [0, 15, 45];
// An L, whose notch is in the north-east.
const OUTLINE = { east: [-140, 200, 200, 120, 120, -140], north: [-140, -140, 120, 120, 200, 200] };
const CHANCE = { setOut: 0.3, take: 0.5, straightThere: 0.3, arrive: 0.6, lose: 0.04, overhear: 0.25 };

export const roundStart = (round) => MORNING + round * ROUND_MS;
export const roundAt = (time) => Math.round((time - MORNING) / ROUND_MS);

function planSite(number) {
  const center = east(number * SITE_SPACING_M);
  const vertices = OUTLINE.east.map((eastM, i) => offsetBy(center, { eastM, northM: OUTLINE.north[i] }));
  const boundary = number % 2 ? { shape: 'polygon', vertices } : { shape: 'circle', center, radiusM: 150 };
  const cooldownMin = COOLDOWNS_MIN[number % COOLDOWNS_MIN.length];
  return { id: `site-${number}`, center, fields: { name: `Site ${number}`, cooldownMin, ...boundary } };
}

/**
 * Each phone's owner has a kit, and takes part of it from site to site. A tool is now and then lost on the
 * road. An asset's `places` holds its site's id in each round, or null; a phone's `scans` its sightings.
 */
export function planDay({ random, phones: phoneCount, assets: assetCount, sites: siteCount, rounds }) {
  const happens = (chance) => random() < chance;
  const near = (point, metres) =>
    offsetBy(point, { eastM: metres * (2 * random() - 1), northM: metres * (2 * random() - 1) });

  const sites = Array.from({ length: siteCount }, (_, number) => planSite(number));
  const anySite = () => sites[Math.floor(random() * siteCount)];
  const phones = Array.from({ length: phoneCount }, (_, i) => ({
    site: sites[i % siteCount],
    load: [],
    scans: [],
  }));
  const assets = Array.from({ length: assetCount }, (_, i) => ({
    id: `tool-${i}`,
    beacon: { beaconUuid: BEACON_UUID, beaconMajor: 1, beaconMinor: i },
    owner: phones[i % phoneCount],
    site: phones[i % phoneCount].site,
    places: [],
  }));

  function move(phone) {
    if (phone.site && happens(CHANCE.setOut)) {
      phone.load = assets.filter(
        ({ owner, site }) => owner === phone && site === phone.site && happens(CHANCE.take),
      );
      phone.site = happens(CHANCE.straightThere) ? anySite() : null;
    } else if (!phone.site) {
      phone.load = phone.load.filter(() => !happens(CHANCE.lose));
      if (happens(CHANCE.arrive)) phone.site = anySite();
    }
    for (const asset of phone.load) asset.site = phone.site;
  }

  function scan(phone, number, round) {
    const position = phone.site
      ? near(phone.site.center, 40)
      : near(offsetBy(east(0), { northM: 5000 }), 3000);
    const fix = {
      ...position,
      accuracyM: 5 + 35 * random(),
      seenAt: roundStart(round) + Math.floor(random() * SCANS_WITHIN_MS),
    };
    const isNearby = ({ site, owner }) =>
      site === phone.site && (owner === phone || happens(CHANCE.overhear));
    return (phone.site ? assets.filter(isNearby) : phone.load).map((asset) => ({
      id: `${asset.id}-phone-${number}-round-${round}`,
      assetId: asset.id,
      ...asset.beacon,
      ...fix,
      rssi: -55 - Math.floor(30 * random()),
    }));
  }

  for (let round = 0; round < rounds; round += 1) {
    if (round > 0) phones.forEach(move);
    for (const asset of assets) asset.places.push(asset.site?.id ?? null);
    phones.forEach((phone, number) => phone.scans.push(scan(phone, number, round)));
  }
  return { sites, assets, phones };
}
