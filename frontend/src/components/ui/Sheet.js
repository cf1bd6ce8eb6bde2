import { ScrollView, View } from 'react-native';
import { useWindowInsets } from '../../context/WindowInsetsContext';
import { corner, space, themedStyles } from '../../theme';
import Overlay from './Overlay';
import Rise from './Rise';
import RoundButton from './RoundButton';
import Words from './Words';

/** A titled panel that rises from the bottom. Its content is padded and scrolls, unless `scroll` is false. */
export default function Sheet({ title, scroll = true, footer, children, ...overlay }) {
  const styles = useStyles();
  const insets = useWindowInsets();
  return (
    <Overlay label={title} style={[styles.overlay, { paddingTop: insets.top + space.xxl }]} {...overlay}>
      <Rise distance={48} style={[styles.sheet, { paddingBottom: insets.bottom + space.md }]}>
        <View style={styles.head}>
          <Words role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Words>
          <RoundButton icon="close" label="Close" onPress={overlay.onClose} />
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Rise>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: colors.surface,
  },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
}));
