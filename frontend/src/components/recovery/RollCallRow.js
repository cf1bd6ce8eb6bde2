import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROLL_CALL_LOOKS } from '../../constants/rollCall';
import { useWhereabouts } from '../../hooks/assets/useWhereabouts';
import { space } from '../../theme';
import { clockTime } from '../../utils/times';
import MissingPill from '../assets/MissingPill';
import { Icon, Panel, Pill, Words } from '../ui';

function News({ asset, heardAt, startedAt }) {
  const { place, seen } = useWhereabouts(asset);
  const lines = heardAt
    ? [`Heard at ${clockTime(heardAt)}`]
    : [seen && `Last seen ${seen}`, asset.lastSeenAt > startedAt && `Another phone: ${place}`];
  return [asset.serial, ...lines].filter(Boolean).map((line) => (
    <Words key={line} variant="small" tone="muted">
      {line}
    </Words>
  ));
}

/** An asset that was not heard leads to Find it, and any other to its page. */
function RollCallRow({ result, ...facts }) {
  const navigation = useNavigation();
  const { id: assetId, name, missingSince } = facts.asset;
  const { icon, tone } = ROLL_CALL_LOOKS[result];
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
        <News {...facts} />
      </View>
      {missingSince ? <MissingPill /> : isSought && <Pill label="Find it" tone="brand" />}
    </Panel>
  );
}

export default memo(RollCallRow);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  text: { flex: 1 },
});
