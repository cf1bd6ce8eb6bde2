import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useAssets } from '../../context/OrgDataContext';
import { useHasRole } from '../../context/SessionContext';
import { space, useColors } from '../../theme';
import { CardList, NoMatches, Stack } from '../ui';
import AssetRow from './AssetRow';

function usePullToRefresh() {
  const syncing = useAssets((assets) => assets.syncing);
  const retry = useAssets((assets) => assets.retry);
  const [pulled, setPulled] = useState(false);
  if (pulled && !syncing) setPulled(false);

  function onRefresh() {
    retry();
    setPulled(true);
  }
  return { refreshing: pulled, onRefresh };
}

/** The assets of a `view` from `useAssetFilters`. Children stand above the rows and scroll with them. */
export default function AssetList({ view, selection: { ids, toggle }, children }) {
  const { navigate } = useNavigation();
  const { fill } = useColors();
  const canSelect = useHasRole('manager');
  const refresh = usePullToRefresh();
  const list = useRef(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view.filters.search]);

  const open = useCallback(({ id }) => navigate('AssetDetail', { assetId: id }), [navigate]);
  const select = useCallback(({ id }) => toggle(id), [toggle]);
  const renderRow = useCallback(
    ({ item }) =>
      ids ? (
        <AssetRow asset={item} selected={ids.has(item.id)} onPress={select} onLongPress={select} />
      ) : (
        <AssetRow asset={item} onPress={open} onLongPress={canSelect ? select : undefined} />
      ),
    [ids, canSelect, open, select],
  );

  return (
    <CardList
      ref={list}
      gap="sm"
      data={view.shown}
      renderItem={renderRow}
      refreshControl={<RefreshControl tintColor={fill} colors={[fill]} {...refresh} />}
      contentContainerStyle={styles.rows}
      ListHeaderComponent={<Stack gap="sm">{children}</Stack>}
      ListEmptyComponent={
        <NoMatches what="assets" message="Try another word, or fewer filters." onClear={view.clear} />
      }
    />
  );
}

const styles = StyleSheet.create({ rows: { paddingTop: space.xs } });
