import { wasHeardByOthers } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROLL_CALL_LOOKS } from '../../constants/rollCall';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme';
import { clockTime, elapsedSince } from '../../utils/times';
import { Icon, Panel, Pill, Words } from '../ui';

function newsOf({ asset, heardAt, startedAt }, now) {
  if (heardAt) return `Heard at ${clockTime(heardAt)}`;
  if (asset.lastSeenAt == null) return 'Never seen';
  const seen = elapsedSince(asset.lastSeenAt, now);
  return wasHeardByOthers(asset, { startedAt }) ? `Another phone heard it ${seen}` : `Last seen ${seen}`;
}

/** An asset that was not heard leads to Find it, and any other to its page. */
function RollCallRow({ result, ...facts }) {
  const navigation = useNavigation();
  const { id: assetId, name, serial, missingSince } = facts.asset;
  const { icon, tone } = ROLL_CALL_LOOKS[result];
  const news = useNow((now) => newsOf(facts, now));
  const isSought = result === 'notHeard';

  return (
    <Panel
      onPress={() => navigation.navigate(isSought ? 'FindIt' : 'AssetDetail', { assetId })}
      style={styles.card}
    >
      <Icon name={icon} tone={isSought ? 'muted' : tone} size={28} />
      <View style={styles.text}>
        <Words variant="strong" numberOfLines={2}>
          {name}
        </Words>
        <Words variant="small" tone="muted">
          {serial ? `${serial} · ${news}` : news}
        </Words>
      </View>
      {missingSince ? (
        <Pill label="Missing" icon="flag" tone="bad" />
      ) : (
        isSought && <Pill label="Find it" tone="brand" />
      )}
    </Panel>
  );
}

export default memo(RollCallRow);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  text: { flex: 1 },
});
