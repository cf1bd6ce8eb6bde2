import { formatNumber, nameSome, unique } from '@picket/core';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Icon, Stack, Words } from '../ui';

export const acknowledgedBy = (alerts) =>
  `Acknowledged by ${nameSome(unique(alerts.map(({ ackByName }) => ackByName ?? 'a former member')), 2)}`;

function invitation(open, alerts) {
  if (unique(alerts.map(({ assetId }) => assetId)).length === 1) return 'Tap to acknowledge';
  return open === alerts.length ? 'Tap to acknowledge all' : `Tap to acknowledge ${formatNumber(open)} more`;
}

/** A card's last line: who acknowledged its alerts, or that `open` of them are waiting. */
export default function Acknowledgement({ alerts, open, busy }) {
  const tone = open ? 'brand' : 'muted';
  const waiting = busy ? 'Acknowledging…' : invitation(open, alerts);
  return (
    <Stack row gap="xs" align="flex-start" style={styles.line}>
      <Icon name={open ? 'ellipse-outline' : 'checkmark-circle'} size={16} tone={tone} />
      <Words variant="tiny" tone={tone} numberOfLines={2} style={styles.words}>
        {open ? waiting : acknowledgedBy(alerts)}
      </Words>
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { marginTop: space.sm }, words: { flex: 1 } });
