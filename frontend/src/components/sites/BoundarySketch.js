import Svg, { Circle, Path, Polygon, Polyline } from 'react-native-svg';
import { useColors } from '../../theme';

const CORNERS = '30,104 16,38 92,14 184,34 170,92';
const NEXT = { x: 104, y: 114 };

/** A picture of a boundary half drawn, for a site that has none yet. */
export default function BoundarySketch() {
  const { fill, surface, onFill, tones } = useColors();
  const fence = { fill: 'none', stroke: tones.good.ink, strokeWidth: 2.5, strokeLinecap: 'round' };
  const corners = CORNERS.split(' ');
  const next = `${NEXT.x},${NEXT.y}`;
  return (
    <Svg aria-hidden width={200} height={136}>
      <Polygon points={`${CORNERS} ${next}`} fill={tones.good.ink} fillOpacity={0.14} />
      <Polyline points={CORNERS} {...fence} />
      <Polyline points={`${corners.at(-1)} ${next} ${corners[0]}`} strokeDasharray="1 7" {...fence} />
      {corners.map((pair) => {
        const [cx, cy] = pair.split(',');
        return <Circle key={pair} cx={cx} cy={cy} r={7} fill={surface} stroke={fill} strokeWidth={2.5} />;
      })}
      <Circle cx={NEXT.x} cy={NEXT.y} r={20} fill={fill} fillOpacity={0.18} />
      <Circle cx={NEXT.x} cy={NEXT.y} r={13} fill={fill} />
      <Path d={`M${next} m-5,0 h10 m-5,-5 v10`} stroke={onFill} strokeWidth={2.5} strokeLinecap="round" />
    </Svg>
  );
}
