import { formatNumber } from '@picket/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Panel, Stack, Words } from '../ui';

function describeNew({ serial, tags, beaconUuid }) {
  const beacon = beaconUuid ? 'With beacon' : 'No beacon yet';
  return [serial, tags?.join(', '), beacon].filter(Boolean).join(' · ');
}

function Change({ label, from, to }) {
  return (
    <Words variant="small" tone="soft">
      {`${label}: `}
      {from ? (
        <Words variant="small" tone="muted" style={styles.replaced}>
          {from}
        </Words>
      ) : null}
      {from ? ' → ' : null}
      <Words variant="label">{to}</Words>
    </Words>
  );
}

function Outcome({ reason, changes, values }) {
  if (changes && !reason) return changes.map((change) => <Change key={change.label} {...change} />);
  return (
    <Words variant="small" tone={reason ? 'warn' : 'muted'}>
      {reason ?? describeNew(values)}
    </Words>
  );
}

/** One row of a file: what it adds, what it changes, or why it is skipped. */
function PlanRow({ entry }) {
  return (
    <Panel accessible style={styles.card}>
      <Stack row gap="sm" align="baseline">
        <Words variant="strong" tone={entry.name ? undefined : 'muted'} numberOfLines={2} style={styles.name}>
          {entry.name || 'No name'}
        </Words>
        <Words variant="tiny" tone="muted">
          {`Row ${formatNumber(entry.row)}`}
        </Words>
      </Stack>
      <Outcome {...entry} />
    </Panel>
  );
}

export default memo(PlanRow);

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  name: { flex: 1 },
  replaced: { textDecorationLine: 'line-through' },
});
