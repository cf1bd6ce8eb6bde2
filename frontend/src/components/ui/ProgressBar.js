import { View } from 'react-native';
import { corner, themedStyles, useColors } from '../../theme';

export default function ProgressBar({ label, done, total, tone }) {
  const styles = useStyles();
  const colors = useColors();
  const width = `${total > 0 ? Math.min(100, (done / total) * 100) : 0}%`;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={Math.round(done)}
      style={styles.track}
    >
      <View style={[styles.done, { width, backgroundColor: tone ? colors.tones[tone].ink : colors.fill }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: corner.round, backgroundColor: colors.hairline, overflow: 'hidden' },
  done: { flex: 1, borderRadius: corner.round },
}));
