const EVERY_BUILD = ['PICKET_BUNDLE_ID', 'PICKET_FIREBASE_PROJECT_ID', 'PICKET_FIREBASE_API_KEY'];

const REQUIRED = {
  development: EVERY_BUILD,
  // Without these a build runs, but has no map and no push on Android.
  store: [...EVERY_BUILD, 'PICKET_ANDROID_MAPS_KEY', 'PICKET_IOS_MAPS_KEY', 'PICKET_GOOGLE_SERVICES_FILE'],
};

/** The settings of a phone build. A missing one stops the build, not the app on someone's phone. */
exports.readBuildSettings = function readBuildSettings(env) {
  const read = (name) => env[name]?.trim() || undefined;
  const kind = read('PICKET_BUILD')?.toLowerCase() ?? 'store';
  if (!Object.hasOwn(REQUIRED, kind))
    throw new Error(`PICKET_BUILD must be "development" or "store", not "${kind}".`);

  const missing = REQUIRED[kind].filter((name) => !read(name));
  if (missing.length > 0) {
    throw new Error(
      `A ${kind} build needs ${missing.join(', ')}. Copy frontend/.env.example to frontend/.env and fill it in.`,
    );
  }

  return {
    forStore: kind === 'store',
    bundleId: read('PICKET_BUNDLE_ID'),
    firebase: { projectId: read('PICKET_FIREBASE_PROJECT_ID'), apiKey: read('PICKET_FIREBASE_API_KEY') },
    functionsRegion: read('PICKET_FUNCTIONS_REGION') ?? 'us-central1',
    mapsKeys: { android: read('PICKET_ANDROID_MAPS_KEY'), ios: read('PICKET_IOS_MAPS_KEY') },
    googleServicesFile: read('PICKET_GOOGLE_SERVICES_FILE'),
  };
};
