/** Made-up settings, complete enough for a store build that never reaches a server. */
export const STORE_SETTINGS = {
  PICKET_BUILD: 'store',
  PICKET_BUNDLE_ID: 'com.example.picket',
  PICKET_FIREBASE_PROJECT_ID: 'example-project',
  PICKET_FIREBASE_API_KEY: 'example-api-key',
  PICKET_ANDROID_MAPS_KEY: 'example-android-maps-key',
  PICKET_IOS_MAPS_KEY: 'example-ios-maps-key',
  PICKET_GOOGLE_SERVICES_FILE: './google-services.json',
  EXPO_NO_DOTENV: '1',
};
