import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { startPhone } from './browser/startPhone.js';

registerRootComponent(startPhone());
