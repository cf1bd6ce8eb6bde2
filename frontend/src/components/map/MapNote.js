import { View } from 'react-native';
import { corner, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Icon, Words } from '../ui';

/** A line of text that floats over a map and lets taps through. */
export default function MapNote({ icon, tone = 'soft', message, style }) {
  const styles = useStyles();
  return (
    <View role={tone === 'bad' ? 'alert' : 'status'} aria-live="polite" style={[styles.note, style]}>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Words variant="label" tone={tone} numberOfLines={2} style={styles.message}>
        {message}
      </Words>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    boxShadow: colors.floatingShadow,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
