import { View } from 'react-native';
import { corner, useColors } from '../../theme';
import OutlineThumbnail from './OutlineThumbnail';

export default function OutlineTile(outline) {
  return (
    <View style={{ borderRadius: corner.control, backgroundColor: useColors().tones.good.tint }}>
      <OutlineThumbnail {...outline} />
    </View>
  );
}
