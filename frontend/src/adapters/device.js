import Constants from 'expo-constants';
import * as Crypto from 'expo-crypto';
import * as Device from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

let wakeLocks = 0;

function keepAwake() {
  wakeLocks += 1;
  const tag = `picket-${wakeLocks}`;
  activateKeepAwakeAsync(tag).catch(console.error);
  return () => void deactivateKeepAwake(tag).catch(console.error);
}

export const createDevice = () => ({
  platform: Platform.OS,
  model: Device.modelName ?? '',
  appVersion: Constants.expoConfig.version,
  randomBytes: (count) => Crypto.getRandomValues(new Uint8Array(count)),
  keepAwake,
});
