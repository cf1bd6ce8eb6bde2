import { countByConcern, formatNumber } from '@picket/core';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { ChipRail, ChoiceChip, PickerChip } from '../ui';
import AssetFilterChips from './AssetFilterChips';
import StatusCounts from './StatusCounts';

const CONCERNS = [
  { concern: 'missing', label: 'Missing', icon: 'flag' },
  { concern: 'unheard', label: 'Not heard', icon: 'volume-mute' },
  { concern: 'noBeacon', label: 'No beacon', icon: 'unlink' },
];
const ORDERS = [
  { value: 'lastSeen', label: 'Last seen', detail: 'Most recent first' },
  { value: 'status', label: 'Status', detail: 'Missing and off site first' },
];

export default function AssetListFilters({ view, order, onOrder }) {
  const { filters, counts, change, inScope, world } = view;
  const concerned = useMemo(() => countByConcern(inScope, world), [inScope, world]);
  const concerns = CONCERNS.filter(({ concern }) => concerned[concern] > 0 || concern === filters.concern);

  return (
    <>
      <StatusCounts counts={counts} value={filters.status} onChange={(status) => change({ status })} />
      <ChipRail style={styles.rail}>
        <AssetFilterChips filters={filters} onChange={change} />
        <PickerChip
          label="Sort"
          anyLabel="Name"
          options={ORDERS}
          value={order === 'name' ? null : order}
          onChange={(chosen) => onOrder(chosen ?? 'name')}
        />
        {concerns.map(({ concern, label, icon }) => (
          <ChoiceChip
            key={concern}
            icon={icon}
            label={`${label} ${formatNumber(concerned[concern])}`}
            selected={concern === filters.concern}
            onPress={() => change({ concern: concern === filters.concern ? null : concern })}
          />
        ))}
      </ChipRail>
    </>
  );
}

const styles = StyleSheet.create({ rail: { marginHorizontal: -space.lg } });
