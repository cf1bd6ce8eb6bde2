import { formatCoordinates, formatLength } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AssetDisc from '../assets/AssetDisc';
import MissingPill from '../assets/MissingPill';
import StatusPill from '../assets/StatusPill';
import Whereabouts from '../assets/Whereabouts';
import TagChips from '../tags/TagChips';
import { Stack } from '../ui';
import FactLine from './FactLine';
import MapCard from './MapCard';

export default function AssetCard({ asset, onClose }) {
  const navigation = useNavigation();
  const open = (screen) => () => navigation.navigate(screen, { assetId: asset.id });
  const { lastLat: lat, lastLng: lng, lastAccuracyM, missingSince } = asset;
  return (
    <MapCard
      disc={<AssetDisc asset={asset} size={48} />}
      title={asset.name}
      subtitle={<Whereabouts asset={asset} />}
      secondary={{ label: 'Find it', onPress: open('FindIt') }}
      primary={{ label: 'View details', onPress: open('AssetDetail') }}
      onClose={onClose}
    >
      <Stack row gap="xs">
        <StatusPill asset={asset} />
        {missingSince != null && <MissingPill />}
        <TagChips tagIds={asset.tagIds} max={missingSince ? 1 : 2} style={styles.shrink} />
      </Stack>
      {lat != null && (
        <FactLine icon="location-outline">
          {formatCoordinates({ lat, lng })}
          {lastAccuracyM > 0 && ` · within ${formatLength(lastAccuracyM)}`}
        </FactLine>
      )}
    </MapCard>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
