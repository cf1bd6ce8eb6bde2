import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../theme';
import Rise from './Rise';
import TitleBar from './TitleBar';

/**
 * The frame of a screen, clear of the notch and the keyboard: a title bar, the content and a pinned `footer`.
 * With `scroll` the content is padded, spaced and scrolls; without, it fills the page, as a list does.
 */
export default function Page({ scroll, footer, children, ...titleBar }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      {titleBar.title ? <TitleBar {...titleBar} /> : null}
      <Rise style={[styles.content, !footer && { paddingBottom: insets.bottom }]}>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolled}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </Rise>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.canvas },
  content: { flex: 1 },
  scrolled: {
    flexGrow: 1,
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
