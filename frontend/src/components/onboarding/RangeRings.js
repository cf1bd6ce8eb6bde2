import { View } from 'react-native';
import { corner, themedStyles } from '../../theme';
import { Icon } from '../ui';

// As shares of the picture's size.
const RINGS = [
  { width: 1, opacity: 0.06 },
  { width: 0.76, opacity: 0.08 },
  { width: 0.54, opacity: 0.12 },
];
const CENTRE_WIDTH = 0.34;
const SATELLITES = [
  { x: 0.14, y: 0.26, width: 0.2 },
  { x: 0.89, y: 0.36, width: 0.17 },
  { x: 0.62, y: 0.88, width: 0.19 },
];

/** A permission's icon at the centre of radio rings, with three icons `around` it. */
export default function RangeRings({ icon, around, size }) {
  const styles = useStyles();
  const place = ({ width, x = 0.5, y = 0.5 }) => ({
    width: width * size,
    height: width * size,
    left: (x - width / 2) * size,
    top: (y - width / 2) * size,
  });

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {RINGS.map((ring) => (
        <View key={ring.width} style={[styles.disc, place(ring), { opacity: ring.opacity }]} />
      ))}
      <View style={[styles.disc, styles.lifted, place({ width: CENTRE_WIDTH })]}>
        <Icon name={icon} tone="onFill" size={(CENTRE_WIDTH * size) / 2} />
      </View>
      {SATELLITES.map((satellite, index) => (
        <View key={around[index]} style={[styles.disc, styles.satellite, place(satellite)]}>
          <Icon name={around[index]} tone="brand" size={satellite.width * size * 0.48} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: colors.fill,
  },
  lifted: { boxShadow: colors.floatingShadow },
  satellite: {
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    boxShadow: colors.restingShadow,
  },
}));
