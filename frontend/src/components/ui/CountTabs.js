import { formatNumber } from '@picket/core';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Panel from './Panel';
import Words from './Words';

/** Counts side by side, each `{ value, label, count, tone }`, of which one is chosen and listed below. */
export default function CountTabs({ label, tabs, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.tabs, style]}>
      {tabs.map((tab) => (
        <Panel
          key={tab.value}
          role="radio"
          aria-label={`${tab.label}: ${formatNumber(tab.count)}`}
          aria-checked={tab.value === value}
          selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={styles.tab}
        >
          <Words
            variant="title"
            tone={tab.count > 0 ? tab.tone : 'muted'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatNumber(tab.count)}
          </Words>
          <Words variant="tiny" tone="soft" numberOfLines={1} adjustsFontSizeToFit>
            {tab.label}
          </Words>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: space.sm },
  tab: { flex: 1, alignItems: 'center', paddingHorizontal: space.xs, paddingVertical: space.sm },
});
