import { countOf, formatNumber } from '@picket/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AssetList from '../../components/assets/AssetList';
import AssetListActions from '../../components/assets/AssetListActions';
import AssetListFilters from '../../components/assets/AssetListFilters';
import AssetSearchBar from '../../components/assets/AssetSearchBar';
import NoAssets from '../../components/assets/NoAssets';
import OfflineBar from '../../components/assets/OfflineBar';
import SelectionActions from '../../components/assets/SelectionActions';
import SelectionTitle from '../../components/assets/SelectionTitle';
import SetUpBanner from '../../components/assets/SetUpBanner';
import ScanningBanner from '../../components/scanning/ScanningBanner';
import { LoadFailure, LoadingCards, Page, TitleBar, Words } from '../../components/ui';
import { useAssets } from '../../context/OrgDataContext';
import { useHasRole } from '../../context/SessionContext';
import { useAssetFilters } from '../../hooks/assets/useAssetFilters';
import { useSelection } from '../../hooks/useSelection';
import { space } from '../../theme';

function summarize({ items, syncing }, { shown, isFiltered }) {
  const share = isFiltered ? `${formatNumber(shown.length)} of ` : '';
  return `${share}${countOf(items.length, 'asset')}${syncing ? ' · Updating…' : ''}`;
}

function WithoutRows({ assets: { phase, error, retry } }) {
  if (phase === 'loading') return <LoadingCards count={8} />;
  if (phase === 'failed') return <LoadFailure what="assets" error={error} onRetry={retry} />;
  return <NoAssets />;
}

export default function AssetsScreen({ navigation, route }) {
  const assets = useAssets();
  const [order, setOrder] = useState('name');
  const view = useAssetFilters({ order, initial: route.params });
  const hasAssets = assets.items.length > 0;
  const selection = useSelection(useHasRole('manager') && hasAssets);
  const isPushed = navigation.getState().routes[0].key !== route.key;

  return (
    <Page footer={selection.ids && <SelectionActions selection={selection} />}>
      {selection.ids ? (
        <SelectionTitle selection={selection} shown={view.shown} />
      ) : (
        <TitleBar
          title="Assets"
          onBack={isPushed ? navigation.goBack : undefined}
          actions={hasAssets && <AssetListActions view={view} onSelect={() => selection.pick([])} />}
        />
      )}
      <OfflineBar list={assets} style={styles.pinned} />
      {hasAssets ? (
        <>
          <AssetSearchBar view={view} order={order} onOrder={setOrder} style={styles.pinned} />
          <AssetList view={view} selection={selection}>
            <ScanningBanner />
            <SetUpBanner />
            <AssetListFilters view={view} />
            <Words variant="overline" tone="muted" style={styles.summary}>
              {summarize(assets, view)}
            </Words>
          </AssetList>
        </>
      ) : (
        <>
          <ScanningBanner style={styles.pinned} />
          <WithoutRows assets={assets} />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  pinned: { marginHorizontal: space.lg, marginBottom: space.sm },
  summary: { paddingHorizontal: space.xs },
});
