import { StyleSheet, View } from 'react-native';
import { space, TITLE_BAR_HEIGHT } from '../../theme';
import RoundButton from './RoundButton';
import Words from './Words';

/** A tab's large title, or with `onBack` a page's small one. `actions` sit at the far end. */
export default function TitleBar({ title, subtitle, onBack, actions }) {
  return (
    <View style={[styles.bar, onBack && styles.withBack]}>
      {onBack && <RoundButton icon="chevron-back" label="Back" onPress={onBack} />}
      <View style={styles.titles}>
        <Words role="heading" aria-level={1} variant={onBack ? 'heading' : 'display'} numberOfLines={1}>
          {title}
        </Words>
        {subtitle ? (
          <Words variant="small" tone="muted" numberOfLines={1}>
            {subtitle}
          </Words>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TITLE_BAR_HEIGHT,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  withBack: { paddingLeft: space.xs },
  titles: { flex: 1 },
});
