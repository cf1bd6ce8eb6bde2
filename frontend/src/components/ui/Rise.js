import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DRIVER } from './motion';

const DURATION_MS = 220;

/** Fades its content in while lifting it into place. */
export default function Rise({ distance = 10, style, ...rest }) {
  const still = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(still ? 1 : 0));

  useEffect(() => {
    const entrance = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      ...DRIVER,
    });
    if (!still) entrance.start();
    return () => entrance.stop();
  }, [progress, still]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]} {...rest} />;
}
