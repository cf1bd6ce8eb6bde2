import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { corner, space, themedStyles, typeScale, useColors } from '../../theme';
import Icon from './Icon';

/** The bordered box that text fields and search share. */
export default function InputBox({ icon, trailing, invalid, onFocus, onBlur, style, ...input }) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const noteFocus = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };

  return (
    <View style={[styles.box, style, focused && styles.focused, invalid && styles.invalid]}>
      {icon && <Icon name={icon} tone="muted" style={styles.icon} />}
      <TextInput
        aria-invalid={invalid}
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.inkMuted}
        // iOS moves a page to show the line being typed only when the field itself does not scroll.
        scrollEnabled={!input.multiline}
        onFocus={noteFocus(true, onFocus)}
        onBlur={noteFocus(false, onBlur)}
        style={[styles.input, icon && styles.afterIcon, input.multiline && styles.multiline]}
        {...input}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.fill, boxShadow: `0 0 0 1px ${colors.fill}` },
  invalid: { borderColor: colors.tones.bad.ink, boxShadow: `0 0 0 1px ${colors.tones.bad.ink}` },
  icon: { marginLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: space.md,
    fontSize: typeScale.body.fontSize,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  afterIcon: { paddingLeft: space.sm },
  multiline: { minHeight: 96, paddingVertical: space.md, verticalAlign: 'top' },
}));
