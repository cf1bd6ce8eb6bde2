import { formatLength } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { useStatusLook } from '../../hooks/assets/useStatusLook';
import { useWhereabouts } from '../../hooks/assets/useWhereabouts';
import { useNow } from '../../hooks/useNow';
import { dayAndTime } from '../../utils/times';
import MiniMap from '../map/MiniMap';
import { FactStrip } from '../ui';

export default function LastPosition({ asset }) {
  const { navigate } = useNavigation();
  const { tone } = useStatusLook(asset);
  const { place, seen } = useWhereabouts(asset);
  const seenAt = useNow((now) => dayAndTime(asset.lastSeenAt, now));
  const accuracy =
    asset.lastAccuracyM == null ? 'Last position' : `Accurate to ${formatLength(asset.lastAccuracyM)}`;

  return (
    <>
      <FactStrip
        facts={[
          { value: place, label: accuracy },
          { value: `Seen ${seen}`, label: seenAt },
        ]}
      />
      {asset.lastLat != null && (
        <MiniMap
          point={{ lat: asset.lastLat, lng: asset.lastLng }}
          accuracyM={asset.lastAccuracyM}
          tone={tone}
          icon="cube"
          onPress={() => navigate('Map', { assetId: asset.id })}
        />
      )}
    </>
  );
}
