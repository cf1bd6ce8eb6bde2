import { palettes, useColors } from '../../theme';

/** Aerial pictures are dark, so lines on them take the dark theme's brighter inks. */
export function useMapTones(satellite) {
  const colors = useColors();
  return (satellite ? palettes.dark : colors).tones;
}
