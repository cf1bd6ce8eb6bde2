import { View } from 'react-native';
import { corner, space, themedStyles } from '../../theme';
import { Words } from '../ui';

const WIDE_LETTER_POINTS = 7.6;
const WIDEST_POINTS = 168;

/** A marker needs its size before it is laid out, so a label is given room by the length of its name. */
export const labelSizeOf = ({ name }) => ({
  width: Math.min(WIDEST_POINTS, Math.ceil(name.length * WIDE_LETTER_POINTS) + space.xl),
  height: 22,
});

export default function SiteLabel({ name }) {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <Words variant="tiny" tone="good" numberOfLines={1} allowFontScaling={false}>
        {name}
      </Words>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  label: {
    flex: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
