import { Text } from 'react-native';
import { typeScale, useColors } from '../../theme';
import { inkOf } from './inkOf';

const LARGEST_TEXT_SCALE = 1.6;

export default function Words({ variant = 'body', tone, center, style, ...rest }) {
  const color = inkOf(useColors(), tone);
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[typeScale[variant], { color }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
