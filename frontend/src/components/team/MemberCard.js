import { ROLE_NAMES, seesEverything, seesNothing } from '@picket/core';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import TagChips from '../tags/TagChips';
import { Panel, Pill, Stack, Words } from '../ui';
import Monogram from './Monogram';

export default function MemberCard({ member, isYou, isLeaving, onPress }) {
  return (
    <Panel onPress={onPress} style={styles.card}>
      <Monogram name={member.name} />
      <View style={styles.fill}>
        <Stack row gap="sm" align="flex-start">
          <Words variant="strong" numberOfLines={2} style={styles.fill}>
            {isYou ? `${member.name} (you)` : member.name}
          </Words>
          <Pill label={ROLE_NAMES[member.role]} tone={seesEverything(member) ? 'brand' : 'quiet'} />
        </Stack>
        <Words variant="small" tone="muted" numberOfLines={1}>
          {member.email}
        </Words>
        <TagChips tagIds={member.tagIds} max={2} style={styles.below} />
        {seesNothing(member) && (
          <Pill tone="warn" icon="eye-off" label="No tags, sees nothing" style={styles.flag} />
        )}
        {isLeaving && <Pill tone="warn" icon="hourglass" label="Asked for deletion" style={styles.flag} />}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md },
  fill: { flex: 1 },
  below: { marginTop: space.sm },
  flag: { marginTop: space.sm, alignSelf: 'flex-start' },
});
