import { countByConcern, formatNumber } from '@picket/core';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { STATUS_LOOKS } from '../../constants/statuses';
import { space } from '../../theme';
import { ChipRail, ChoiceChip, CountTile, Stack } from '../ui';
import AssetFilterChips from './AssetFilterChips';

const CONCERNS = [
  { concern: 'missing', label: 'Missing', icon: 'flag' },
  { concern: 'unheard', label: 'Not heard', icon: 'volume-mute' },
  { concern: 'noBeacon', label: 'No beacon', icon: 'unlink' },
];

/** Counts that are also filters. A concern has a chip only while some asset raises it. */
export default function AssetListFilters({ view: { filters, counts, change, inScope, world } }) {
  const concerned = useMemo(() => countByConcern(inScope, world), [inScope, world]);
  const concerns = CONCERNS.filter(({ concern }) => concerned[concern] > 0 || concern === filters.concern);
  const toggle = (filter, value) => change({ [filter]: filters[filter] === value ? null : value });

  return (
    <>
      <Stack row gap="sm" align="stretch">
        {Object.entries(STATUS_LOOKS).map(([status, look]) => (
          <CountTile
            key={status}
            {...look}
            role="checkbox"
            count={counts[status]}
            chosen={status === filters.status}
            onPress={() => toggle('status', status)}
          />
        ))}
      </Stack>
      <ChipRail style={styles.rail}>
        <AssetFilterChips filters={filters} onChange={change} />
        {concerns.map(({ concern, label, icon }) => (
          <ChoiceChip
            key={concern}
            icon={icon}
            label={`${label} ${formatNumber(concerned[concern])}`}
            selected={concern === filters.concern}
            onPress={() => toggle('concern', concern)}
          />
        ))}
      </ChipRail>
    </>
  );
}

const styles = StyleSheet.create({ rail: { marginHorizontal: -space.lg } });
