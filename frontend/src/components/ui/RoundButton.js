import { corner, themedStyles, TOUCH_TARGET } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const TONES = { plain: 'soft', floating: 'soft', tinted: 'brand', primary: 'onFill' };

/** An icon alone. `label` is what a screen reader says. */
export default function RoundButton({ icon, label, kind = 'plain', tone, onPress, style, ...rest }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], style]}
      {...rest}
    >
      <Icon name={icon} size={22} tone={tone ?? TONES[kind]} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    boxShadow: colors.floatingShadow,
  },
  tinted: { backgroundColor: colors.tones.brand.tint },
  primary: { backgroundColor: colors.fill },
}));
