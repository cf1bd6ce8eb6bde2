import { StyleSheet, View } from 'react-native';
import { corner, space, useColors } from '../../theme';
import { IconDisc, Stack, Words } from '../ui';

const LOOKS = {
  deaf: () => ({
    icon: 'bluetooth',
    tone: 'quiet',
    title: 'Not listening',
    hint: 'It starts again by itself.',
  }),
  silent: () => ({ title: 'Hold its beacon to the phone', hint: 'Pull the battery tab of a new one first.' }),
  'too-far': () => ({
    title: 'Hold its beacon to the phone',
    hint: 'Closer: touch it to the back of the phone.',
  }),
  crowded: () => ({
    icon: 'copy',
    tone: 'warn',
    title: 'More than one is close',
    hint: 'Move the other beacons a step away.',
  }),
  'just-linked': () => ({ title: 'Now the next beacon', hint: 'Put the last one down first.' }),
  taken: ({ holder }) => ({
    icon: 'link',
    tone: 'warn',
    title: 'This beacon is taken',
    hint: `It is linked to “${holder.name}”.`,
  }),
  held: ({ beacon }) => ({
    icon: 'radio',
    tone: 'good',
    title: `Major ${beacon.major} · Minor ${beacon.minor}`,
    hint: beacon.uuid,
  }),
};

/** What the phone makes of the beacon that is held to it. */
export default function BeaconPad({ state, ...facts }) {
  const { icon = 'bluetooth', tone = 'brand', title, hint } = LOOKS[state](facts);
  const colors = useColors();
  const borderColor = state === 'held' ? colors.tones.good.ink : colors.hairline;
  return (
    <Stack grow align="center" justify="center">
      <View style={[styles.ring, { borderColor: colors.tones[tone].tint }]}>
        <View style={[styles.ring, { borderColor }]}>
          <IconDisc icon={icon} tone={tone} size={88} />
        </View>
      </View>
      <View aria-live="polite">
        <Words variant="heading" center>
          {title}
        </Words>
        <Words variant="small" tone="muted" center>
          {hint}
        </Words>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  ring: { padding: space.md, borderWidth: 2, borderRadius: corner.round },
});
