export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The version of the data that this release stores, in Firestore and on the phone. */
export const FORMAT_VERSION = 1;

export const LIMITS = {
  idLength: 128,
  nameLength: 80,
  notesLength: 500,
  serialLength: 80,
  tagNameLength: 40,
  tagsPerRecord: 100,
  tagsPerOrganization: 1000,
  sitesPerOrganization: 500,
  password: { min: 8, max: 128 },
  beaconNumber: { min: 0, max: 65_535 },
  corners: { min: 3, max: 100 },
  radiusM: { min: 20, max: 5000 },
  cooldownMin: { min: 0, max: 1440, default: 15 },
  joinCodeDays: { min: 1, max: 30 },
  joinCodeUses: { min: 1, max: 1000 },
  worstAccuracyM: 100,
  sightingsPerUpload: 500,
  sightingsShown: 50,
  queuedSightings: 5000,
  recordsPerCall: 500,
  importRows: 20_000,
  importBytes: 10_000_000,
};

export const SCAN_WINDOW_MS = 10 * SECOND_MS;
export const UNKNOWN_AFTER_MS = 30 * MINUTE_MS;
