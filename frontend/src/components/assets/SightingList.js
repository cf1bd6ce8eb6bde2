import { formatLength } from '@picket/core';
import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';
import { useSightings } from '../../hooks/assets/useAssetHistory';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme';
import { dayName } from '../../utils/times';
import { Row } from '../ui';
import HistorySection from './HistorySection';
import SignalBars from './SignalBars';

function Sighting({ sighting: { siteName, seenAt, accuracyM, rssi } }) {
  const day = useNow((now) => dayName(seenAt, now));
  return (
    <Row
      accessible
      label={siteName ?? 'Outside'}
      detail={`${day}, ${format(seenAt, 'HH:mm:ss')} · ±${formatLength(accuracyM)}`}
      trailing={rssi != null && <SignalBars rssi={rssi} />}
      style={styles.row}
    />
  );
}

export default function SightingList({ asset }) {
  return (
    <HistorySection
      title="Sightings"
      what="sightings"
      history={useSightings(asset)}
      emptyMessage={asset.lastSeenAt == null ? 'No phone has heard it yet.' : 'No recent sightings.'}
    >
      {(sightings) => sightings.map((sighting) => <Sighting key={sighting.id} sighting={sighting} />)}
    </HistorySection>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
