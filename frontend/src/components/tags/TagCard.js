import { countOf } from '@picket/core';
import { StyleSheet } from 'react-native';
import { Icon, Panel, Row } from '../ui';

/** A count that is not known yet is left out. */
export default function TagCard({ tag, assetCount, memberCount, onPress }) {
  const counts = [
    assetCount != null && countOf(assetCount, 'asset'),
    memberCount != null && countOf(memberCount, 'member'),
  ];
  return (
    <Panel onPress={onPress} style={styles.card}>
      <Row
        icon="pricetag"
        label={tag.name}
        detail={counts.filter(Boolean).join(' · ')}
        trailing={<Icon name="ellipsis-horizontal" tone="muted" />}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
