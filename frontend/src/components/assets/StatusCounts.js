import { formatNumber } from '@picket/core';
import { StyleSheet } from 'react-native';
import { STATUS_LOOKS } from '../../constants/statuses';
import { space } from '../../theme';
import { Icon, Panel, Stack, Words } from '../ui';

/** How many assets have each status. Each count is also that status's filter. */
export default function StatusCounts({ counts, value, onChange }) {
  return (
    <Stack row gap="sm" align="stretch">
      {Object.entries(STATUS_LOOKS).map(([status, { label, icon, tone }]) => {
        const chosen = status === value;
        const count = formatNumber(counts[status]);
        const ink = counts[status] > 0 ? tone : 'muted';
        return (
          <Panel
            key={status}
            role="checkbox"
            aria-label={`${label}, ${count}`}
            aria-checked={chosen}
            selected={chosen}
            onPress={() => onChange(chosen ? null : status)}
            style={styles.tile}
          >
            <Words variant="title" tone={ink} numberOfLines={1} adjustsFontSizeToFit>
              {count}
            </Words>
            <Stack row gap="xs">
              <Icon name={icon} tone={ink} size={14} />
              <Words variant="tiny" tone="soft" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
                {label}
              </Words>
            </Stack>
          </Panel>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: space.xs, paddingVertical: space.sm },
  label: { flexShrink: 1 },
});
