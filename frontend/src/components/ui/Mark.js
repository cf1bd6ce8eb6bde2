import Svg, { Path, Rect } from 'react-native-svg';
import { MARK } from '../../constants/mark';
import { useColors } from '../../theme';

export default function Mark({ size = 64 }) {
  const { fill, onFill } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={MARK.viewBox}>
      <Rect width="100%" height="100%" rx={MARK.cornerRadius} fill={fill} />
      <Path d={MARK.rail} stroke={onFill} strokeOpacity={0.55} strokeWidth={3} strokeLinecap="round" />
      <Path d={MARK.pickets} fill={onFill} stroke={onFill} strokeLinejoin="round" />
      <Path d={MARK.signal} fill="none" stroke={onFill} strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}
