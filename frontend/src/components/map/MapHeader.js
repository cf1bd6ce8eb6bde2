import { formatNumber } from '@picket/core';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { STATUS_LOOKS } from '../../constants/statuses';
import { useAssets } from '../../context/OrgDataContext';
import { corner, space, themedStyles, TOUCH_TARGET } from '../../theme';
import AssetFilterChips from '../assets/AssetFilterChips';
import OfflineBar from '../assets/OfflineBar';
import { ChipRail, ChoiceChip, RoundButton, Stack, Words } from '../ui';

/** The title and filters, which float over the map or head the list that replaces it. */
export default function MapHeader({ filtering: { filters, counts, change }, summary, onBack }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const assets = useAssets();
  return (
    <Stack gap="xs" style={[styles.header, { paddingTop: insets.top + space.sm }]}>
      <Stack row gap="sm" style={styles.titleRow}>
        {onBack && <RoundButton kind="floating" icon="chevron-back" label="Back" onPress={onBack} />}
        <View style={styles.title}>
          <Words role="heading" aria-level={1} variant="title">
            Map
          </Words>
          {summary && (
            <Words variant="small" tone="muted" numberOfLines={1} style={styles.summary}>
              {summary}
            </Words>
          )}
        </View>
      </Stack>
      {assets.items.length > 0 && (
        <ChipRail>
          {Object.entries(STATUS_LOOKS).map(([status, { label }]) => (
            <ChoiceChip
              key={status}
              label={`${label} ${formatNumber(counts[status])}`}
              selected={filters.status === status}
              onPress={() => change({ status: filters.status === status ? null : status })}
            />
          ))}
          <AssetFilterChips filters={filters} onChange={change} />
        </ChipRail>
      )}
      <OfflineBar list={assets} style={styles.offline} />
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { pointerEvents: 'box-none' },
  titleRow: { paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    boxShadow: colors.floatingShadow,
  },
  summary: { flexShrink: 1, marginTop: space.xs },
  offline: { marginHorizontal: space.lg, boxShadow: colors.restingShadow },
}));
