import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme';

const TICKS = 45;
const SWEEP = (280 * Math.PI) / 180;
const RADIUS = { inner: 41, outer: 48 };
const STEP_MS = 25;

const TICK_PATHS = Array.from({ length: TICKS }, (_, index) => {
  const angle = SWEEP * (index / (TICKS - 1) - 0.5);
  const at = (radius) => `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  return `M${at(RADIUS.inner)}L${at(RADIUS.outer)}`;
});

/** Moves towards a whole number one step at a time. */
function useSweep(target) {
  const still = useReducedMotion();
  const [shown, setShown] = useState(0);
  useEffect(() => {
    if (still || shown === target) return undefined;
    const timer = setTimeout(() => setShown(shown + Math.sign(target - shown)), STEP_MS);
    return () => clearTimeout(timer);
  }, [shown, still, target]);
  return still ? target : shown;
}

/** A round meter that is lit up to a `fraction` from 0 to 1. Its children sit in the middle. */
export default function Dial({ label, fraction, tone = 'brand', size, children }) {
  const colors = useColors();
  // Rounded down, so that the dial is never full while something is lacking.
  const lit = useSweep(Math.floor(fraction * TICKS));
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor(fraction * 100)}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={size} height={size} viewBox="-50 -50 100 100" strokeWidth={2.4} strokeLinecap="round">
          {lit < TICKS && <Path d={TICK_PATHS.slice(lit).join('')} stroke={colors.hairline} />}
          {lit > 0 && <Path d={TICK_PATHS.slice(0, lit).join('')} stroke={colors.tones[tone].ink} />}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ dial: { alignItems: 'center', justifyContent: 'center' } });
