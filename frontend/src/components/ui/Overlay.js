import { useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { themedStyles } from '../../theme';

/** Dims the app behind a sheet or a dialog. A tap outside, or Android's back button, closes it. */
export default function Overlay({ label, visible, onClose, onDismiss, style, children }) {
  const styles = useStyles();
  const still = useReducedMotion();
  // An overlay makes room only for a keyboard that opens after it, so one already up would cover it.
  useLayoutEffect(() => {
    if (visible && Keyboard.isVisible()) Keyboard.dismiss();
  }, [visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={still ? 'none' : 'fade'}
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, style]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({ scrim: { flex: 1, backgroundColor: colors.scrim } }));
