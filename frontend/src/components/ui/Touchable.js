import { useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DRIVER } from './motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.6;
const DISABLED = { opacity: 0.45 };

/** Anything that can be pressed. It springs in, or with `flat` (rows inside a panel) it dims. */
export default function Touchable({ flat, disabled, role = 'button', style, ...rest }) {
  const [pressure] = useState(() => new Animated.Value(0));
  const dims = useReducedMotion() || flat;
  const springTo = (toValue) =>
    Animated.spring(pressure, { toValue, speed: 36, bounciness: 4, ...DRIVER }).start();
  const downTo = (value) => pressure.interpolate({ inputRange: [0, 1], outputRange: [1, value] });
  const feedback = dims
    ? { opacity: downTo(PRESSED_OPACITY) }
    : { transform: [{ scale: downTo(PRESSED_SCALE) }] };

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      style={[style, disabled ? DISABLED : feedback]}
      {...rest}
    />
  );
}
