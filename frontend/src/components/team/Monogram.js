import { View } from 'react-native';
import { corner, themedStyles } from '../../theme';
import { Words } from '../ui';

function initialsOf(name) {
  const firsts = name.split(' ').map((word) => Array.from(word)[0]);
  return (firsts.length > 1 ? firsts[0] + firsts.at(-1) : firsts[0]).toUpperCase();
}

export default function Monogram({ name, large }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, large && styles.large]}>
      <Words variant={large ? 'title' : 'strong'} tone={large ? 'onFill' : 'brand'} allowFontScaling={false}>
        {initialsOf(name)}
      </Words>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: colors.tones.brand.tint,
  },
  large: { width: 56, height: 56, backgroundColor: colors.fill },
}));
