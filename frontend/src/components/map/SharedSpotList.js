import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { countOf, sortByName } from '@picket/core';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAssetRows } from '../../hooks/map/useAssetRows';
import { space } from '../../theme';
import { listSpacing, RoundButton, Stack, Words } from '../ui';

const SCREENS_MOUNTED = 7;

/** Assets that one phone heard have that phone's position, so no zoom can part them. */
export default function SharedSpotList({ assets, onClose }) {
  const sorted = useMemo(() => sortByName(assets), [assets]);
  return (
    <>
      <Stack row justify="space-between" style={styles.head}>
        <Words role="heading" aria-level={2} variant="heading">
          {countOf(assets.length, 'asset')} at this spot
        </Words>
        <RoundButton icon="close" label="Close" onPress={onClose} />
      </Stack>
      <BottomSheetFlatList
        data={sorted}
        renderItem={useAssetRows()}
        windowSize={SCREENS_MOUNTED}
        contentContainerStyle={styles.rows}
        {...listSpacing.sm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  head: { paddingLeft: space.lg, paddingRight: space.sm },
  rows: { padding: space.lg, paddingTop: space.xs },
});
