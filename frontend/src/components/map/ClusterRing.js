import { sum } from '@picket/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { STATUS_LOOKS } from '../../constants/statuses';
import { useColors } from '../../theme';
import { Words } from '../ui';

const RING_WIDTH = 5;
// One asset off site among a thousand must still show.
const LEAST_SHARE = 0.1;

const shortCount = (count) => (count < 1000 ? String(count) : `${Number((count / 1000).toPrecision(2))}k`);

function arcsOf(counts, total) {
  const present = Object.keys(STATUS_LOOKS).filter((status) => counts[status]);
  const shares = present.map(
    (status) => LEAST_SHARE + (1 - present.length * LEAST_SHARE) * (counts[status] / total),
  );
  return present.map((status, i) => ({
    status,
    share: shares[i],
    start: sum(shares.slice(0, i)),
  }));
}

/** A cluster's count, in a ring that shows its mix of statuses. */
export default function ClusterRing({ counts, total, size, chosen }) {
  const colors = useColors();
  const middle = { cx: size / 2, cy: size / 2 };
  const radius = size / 2 - RING_WIDTH - 2;
  const around = 2 * Math.PI * radius;
  const arcs = arcsOf(counts, total);
  const gap = arcs.length > 1 ? 2 : 0;
  return (
    <View style={styles.ring}>
      <View style={StyleSheet.absoluteFill}>
        <Svg aria-hidden width={size} height={size}>
          <Circle
            {...middle}
            r={size / 2}
            fill={chosen ? colors.fill : colors.ink}
            fillOpacity={chosen ? 1 : 0.14}
          />
          <Circle {...middle} r={size / 2 - 2.5} fill={colors.surface} />
          {arcs.map(({ status, share, start }) => (
            <Circle
              key={status}
              {...middle}
              r={radius}
              fill="none"
              stroke={colors.tones[STATUS_LOOKS[status].tone].ink}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[share * around - gap, around]}
              transform={`rotate(${start * 360 - 90} ${size / 2} ${size / 2})`}
            />
          ))}
        </Svg>
      </View>
      <Words variant={total < 100 ? 'label' : 'tiny'} allowFontScaling={false}>
        {shortCount(total)}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
