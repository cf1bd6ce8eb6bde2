import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Words } from '../ui';

const BARS = [
  { from: -Infinity, height: 5, word: 'Weak' },
  { from: -85, height: 9, word: 'Fair' },
  { from: -73, height: 13, word: 'Good' },
  { from: -60, height: 17, word: 'Strong' },
];

export default function SignalBars({ rssi }) {
  const styles = useStyles();
  const { word } = BARS.findLast(({ from }) => rssi >= from);
  const reading = `${Math.round(rssi)} dBm`.replace('-', '−');
  return (
    <View accessible role="img" aria-label={`${word} signal, ${reading}`} style={styles.signal}>
      <View style={styles.bars}>
        {BARS.map(({ from, height }) => (
          <View key={height} style={[styles.bar, { height }, rssi >= from && styles.lit]} />
        ))}
      </View>
      <Words variant="tiny" tone="muted">
        {reading}
      </Words>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  signal: { alignItems: 'flex-end', gap: 2 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.hairline },
  lit: { backgroundColor: colors.tones.brand.ink },
}));
