import { useStatusLook } from '../../hooks/assets/useStatusLook';
import { Pill } from '../ui';

export default function StatusPill({ asset, style }) {
  return <Pill {...useStatusLook(asset)} style={style} />;
}
