import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { corner, space, themedStyles } from '../../theme';
import { DRIVER } from './motion';
import Panel from './Panel';
import Stack from './Stack';

const PULSE_MS = 700;

export default function LoadingCards({ count = 5, style }) {
  const styles = useStyles();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue) => Animated.timing(opacity, { toValue, duration: PULSE_MS, ...DRIVER });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    if (!still) pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);

  return (
    <Animated.View role="progressbar" aria-label="Loading" style={[styles.cards, { opacity }, style]}>
      {Array.from({ length: count }, (_, index) => (
        <Panel key={index} style={styles.card}>
          <View style={styles.disc} />
          <Stack grow gap="sm">
            <View style={[styles.line, { width: '62%' }]} />
            <View style={[styles.line, { width: '38%' }]} />
          </Stack>
        </Panel>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  cards: { flexShrink: 1, gap: space.md, padding: space.lg, overflow: 'hidden' },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: { width: 44, height: 44, borderRadius: corner.round, backgroundColor: colors.sunken },
  line: { height: 12, borderRadius: corner.round, backgroundColor: colors.sunken },
}));
