import { boot } from './system';
import './bluetooth';
import './location';
import './notifications';
import './services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAdapters } from '../../../src/adapters';

/** The real adapters, on fake native modules that follow a simulated phone. */
export function createRealAdapters(phone) {
  AsyncStorage.clear();
  boot(phone);
  return createAdapters();
}
