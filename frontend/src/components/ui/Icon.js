import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../../theme';
import { inkOf } from './inkOf';

export default function Icon({ name, size = 20, tone, color, style }) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? inkOf(colors, tone)} style={style} />;
}
