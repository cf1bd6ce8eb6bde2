import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

export const sharing = {
  copy: (text) => Clipboard.setStringAsync(text),
  shareText: (message) => Share.share({ message }),
};
