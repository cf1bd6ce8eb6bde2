import { useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DRIVER } from './motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.45;

/** Anything that can be pressed. It springs in, or with `flat` (rows inside a panel) it dims. */
export default function Touchable({ flat, disabled, role = 'button', style, ...rest }) {
  const [pressure] = useState(() => new Animated.Value(0));
  const dims = useReducedMotion() || flat;
  const springTo = (toValue) =>
    Animated.spring(pressure, { toValue, speed: 36, bounciness: 4, ...DRIVER }).start();
  const between = (...outputRange) => pressure.interpolate({ inputRange: [0, 1], outputRange });
  const opacity = disabled ? DISABLED_OPACITY : 1;
  // Animated while disabled too: a spring that loses its view stops, and would leave the button pressed in.
  const feedback = dims
    ? { opacity: between(opacity, opacity * PRESSED_OPACITY) }
    : { opacity, transform: [{ scale: between(1, PRESSED_SCALE) }] };

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      style={[style, feedback]}
      {...rest}
    />
  );
}
