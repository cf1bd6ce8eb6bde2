import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { OptionSheet, RoundButton, SearchField, Stack } from '../ui';

const ORDERS = [
  { value: 'name', label: 'Name', detail: 'A to Z' },
  { value: 'lastSeen', label: 'Last seen', detail: 'Most recent first' },
  { value: 'status', label: 'Status', detail: 'Missing and off site first' },
];

export default function AssetSearchBar({ view, order, onOrder, style }) {
  const [sorting, setSorting] = useState(false);
  const { label } = ORDERS.find(({ value }) => value === order);
  return (
    <Stack row gap="sm" style={style}>
      <SearchField
        label="Search name or serial"
        value={view.filters.search}
        onChange={(search) => view.change({ search })}
        style={styles.search}
      />
      <RoundButton
        kind="tinted"
        icon="swap-vertical"
        label={`Sort by: ${label}`}
        onPress={() => setSorting(true)}
      />
      <OptionSheet
        title="Sort by"
        visible={sorting}
        options={ORDERS}
        value={order}
        onChange={onOrder}
        onClose={() => setSorting(false)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
