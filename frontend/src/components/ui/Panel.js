import { View } from 'react-native';
import { corner, space, themedStyles } from '../../theme';
import Touchable from './Touchable';

/** A round card. With `onPress` it is a button. */
export default function Panel({ selected, style, ...rest }) {
  const styles = useStyles();
  const Surface = rest.onPress ? Touchable : View;
  return <Surface style={[styles.panel, selected && styles.selected, style]} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  panel: {
    padding: space.lg,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    boxShadow: colors.restingShadow,
  },
  selected: { borderColor: colors.fill, backgroundColor: colors.tones.brand.tint },
}));
