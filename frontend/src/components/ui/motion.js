import { Platform } from 'react-native';

export const DRIVER = { useNativeDriver: Platform.select({ native: true, default: false }) };
