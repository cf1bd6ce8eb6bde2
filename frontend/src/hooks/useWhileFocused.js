import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** A value that stands still while its screen is covered, so that nothing is worked out for nobody. */
export function useWhileFocused(value) {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(null);
  if (isFocused === Boolean(held)) setHeld(isFocused ? null : { value });
  return held && !isFocused ? held.value : value;
}
