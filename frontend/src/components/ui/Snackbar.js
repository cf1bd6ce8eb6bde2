import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useWindowInsets } from '../../context/WindowInsetsContext';
import { corner, space, themedStyles, useColors } from '../../theme';
import Icon from './Icon';
import Rise from './Rise';
import Words from './Words';

// Clears the tab bar or a form's footer, whichever is showing.
const LIFT = 84;

export default function Snackbar({ message, tone }) {
  const styles = useStyles();
  const { ink, tint } = useColors().tones[tone];
  const insets = useWindowInsets();
  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Rise
      role="alert"
      aria-live="polite"
      style={[styles.snackbar, { bottom: insets.bottom + LIFT, borderColor: ink, backgroundColor: tint }]}
    >
      <Icon name={tone === 'good' ? 'checkmark-circle' : 'alert-circle'} tone={tone} size={22} />
      <Words variant="label" style={styles.message}>
        {message}
      </Words>
    </Rise>
  );
}

const useStyles = themedStyles((colors) => ({
  snackbar: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
    boxShadow: colors.floatingShadow,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
