import { View } from 'react-native';
import { corner, themedStyles } from '../../theme';
import Row from './Row';

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export default function SwitchRow({ value, onChange, ...row }) {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-label={row.label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={toggle}
      {...row}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: corner.round, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.fill },
  thumb: { width: 24, height: 24, borderRadius: corner.round, backgroundColor: colors.onFill },
}));
