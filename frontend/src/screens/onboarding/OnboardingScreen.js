import { ScrollView, useWindowDimensions, View } from 'react-native';
import RangeRings from '../../components/onboarding/RangeRings';
import { ActionButton, Icon, Page, Rise, Stack, Words } from '../../components/ui';
import { ONBOARDING_PAGES } from '../../constants/onboarding';
import { corner, space, themedStyles } from '../../theme';

const PICTURE = { shareOfHeight: 0.29, largest: 280 };

function StepDots({ kinds, step }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`Step ${step + 1} of ${kinds.length}`} style={styles.dots}>
      {kinds.map((kind, index) => (
        <View
          key={kind}
          style={[styles.dot, index <= step && styles.reached, index === step && styles.current]}
        />
      ))}
    </View>
  );
}

export default function OnboardingScreen({ kinds, step, busy, onAllow, onSkip }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { icon, around, title, reason, promise, allowLabel } = ONBOARDING_PAGES[kinds[step]];

  return (
    <Page>
      {kinds.length > 1 && <StepDots kinds={kinds} step={step} />}
      <Rise key={step} style={styles.page}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <RangeRings
            icon={icon}
            around={around}
            size={Math.min(height * PICTURE.shareOfHeight, PICTURE.largest)}
          />
          <Stack gap="sm" style={styles.text}>
            <Words role="heading" aria-level={1} variant="display" center>
              {title}
            </Words>
            <Words tone="soft" center>
              {reason}
            </Words>
          </Stack>
        </ScrollView>
      </Rise>
      <Stack gap="xs" style={styles.footer}>
        <Stack row gap="sm" style={styles.promise}>
          <Icon name="shield-checkmark" tone="good" />
          <Words variant="small" tone="soft" style={styles.promiseText}>
            {promise}
          </Words>
        </Stack>
        <ActionButton size="large" label={allowLabel} busy={busy} onPress={onAllow} />
        <ActionButton kind="plain" label="Not now" disabled={busy} onPress={onSkip} />
      </Stack>
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.sm, paddingTop: space.xl },
  dot: { width: 8, height: 8, borderRadius: corner.round, backgroundColor: colors.outline, opacity: 0.4 },
  reached: { backgroundColor: colors.fill, opacity: 1 },
  current: { width: 24 },
  page: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl, padding: space.lg },
  text: { width: '100%', maxWidth: 350 },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  promise: {
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: corner.control,
    backgroundColor: colors.sunken,
  },
  promiseText: { flex: 1 },
}));
