import { useStatusLook } from '../../hooks/assets/useStatusLook';
import { IconDisc } from '../ui';

export default function AssetDisc({ asset, size }) {
  const { tone } = useStatusLook(asset);
  if (asset.missingSince) return <IconDisc icon="flag" tone="bad" size={size} />;
  return <IconDisc icon={asset.beaconUuid ? 'cube' : 'cube-outline'} tone={tone} size={size} />;
}
