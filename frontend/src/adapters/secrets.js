import * as SecureStore from 'expo-secure-store';

// Background scans run while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The store takes only letters, digits, dots, dashes and underscores in a key.
const storeKey = (key) => key.replace(/[^\w-]/g, (character) => `.${character.charCodeAt(0)}.`);

export const secrets = {
  get: (key) => SecureStore.getItemAsync(storeKey(key), OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(storeKey(key), value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(storeKey(key), OPTIONS),
};
