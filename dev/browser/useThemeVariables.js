import { useColors } from '@picket/frontend/src/theme.js';

const FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

/** The app's theme as a style of CSS variables: `--surface`, `--ink`, `--good`, `--goodTint` and so on. */
export function useThemeVariables() {
  const { tones, isDark, ...colors } = useColors();
  const toneColors = Object.entries(tones).flatMap(([name, { ink, tint }]) => [
    [name, ink],
    [`${name}Tint`, tint],
  ]);
  const variables = [...Object.entries(colors), ...toneColors].map(([name, value]) => [`--${name}`, value]);
  return {
    ...Object.fromEntries(variables),
    colorScheme: isDark ? 'dark' : 'light',
    color: colors.ink,
    font: `14px/1.35 ${FONT}`,
  };
}
