import { StyleSheet, useWindowDimensions } from 'react-native';
import { typeScale } from '../../theme';
import { Dial, Icon, Stack, Words } from '../ui';

const DIAL = { largest: 320, shareOfHeight: 0.4 };

const RANGES = {
  far: { tone: 'brand', title: 'Far away', hint: 'Walk ten steps one way, and turn if it gets colder.' },
  near: { tone: 'brand', title: 'In this area', hint: 'Walk slowly, and keep on while it gets warmer.' },
  close: {
    tone: 'good',
    title: 'A few steps away',
    hint: 'Turn on the spot. It is strongest when you face it.',
  },
  here: { tone: 'good', title: 'Within reach', hint: 'Look in cases, under covers and behind things.' },
};
const DIRECTIONS = {
  warmer: { icon: 'arrow-up', label: 'Warmer' },
  colder: { icon: 'arrow-down', label: 'Colder' },
  steady: { label: 'Steady' },
};
const SILENCES = {
  deaf: {
    icon: 'bluetooth',
    tone: 'quiet',
    title: 'Not listening',
    hint: 'The search starts by itself once the phone can listen.',
  },
  searching: {
    icon: 'radio',
    tone: 'brand',
    title: 'Listening',
    hint: "Nothing yet. Walk around: walls and metal shorten a beacon's reach.",
  },
  lost: { icon: 'help', tone: 'warn', title: 'Signal lost', hint: 'Go back to where you last heard it.' },
};

export default function WarmthMeter({ state, warmth = 0, range, direction }) {
  const size = Math.min(DIAL.largest, useWindowDimensions().height * DIAL.shareOfHeight);
  const { icon, tone, title, hint } = SILENCES[state] ?? RANGES[range];
  const trend = DIRECTIONS[direction];

  return (
    <Stack gap="xs" align="center" justify="center" style={styles.meter}>
      <Dial label="Signal strength" fraction={warmth} tone={tone} size={size}>
        {trend ? (
          <>
            <Words aria-hidden variant="hero" allowFontScaling={false} style={styles.figure}>
              {Math.floor(warmth * 100)}
              <Words variant="title" tone="muted" allowFontScaling={false} style={styles.unit}>
                %
              </Words>
            </Words>
            <Stack row gap="xs" aria-live="polite">
              {trend.icon && <Icon name={trend.icon} tone={tone} size={24} />}
              <Words variant="title" tone={trend.icon ? tone : 'muted'}>
                {trend.label}
              </Words>
            </Stack>
          </>
        ) : (
          <Icon name={icon} tone={tone} size={72} />
        )}
      </Dial>
      <Words role="heading" aria-level={2} aria-live="polite" variant="display" center>
        {title}
      </Words>
      <Words tone="muted" center style={styles.hint}>
        {hint}
      </Words>
    </Stack>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1 },
  figure: {
    fontSize: 2 * typeScale.hero.fontSize,
    lineHeight: 2 * typeScale.hero.lineHeight,
    fontVariant: ['tabular-nums'],
  },
  unit: { lineHeight: 2 * typeScale.hero.lineHeight },
  // Room for two lines, so that the dial stays still when the hint changes.
  hint: { minHeight: 2 * typeScale.body.lineHeight, maxWidth: DIAL.largest },
});
