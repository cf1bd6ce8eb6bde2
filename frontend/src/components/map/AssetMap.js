import { countOf, formatNumber } from '@picket/core';
import { StyleSheet } from 'react-native';
import { useAssetFilters } from '../../hooks/assets/useAssetFilters';
import { useAssetMap } from '../../hooks/map/useAssetMap';
import { useAssetRows } from '../../hooks/map/useAssetRows';
import { space } from '../../theme';
import { CardList, Words } from '../ui';
import EmptyMapNotice from './EmptyMapNotice';
import MapButtons from './MapButtons';
import MapCanvas from './MapCanvas';
import MapFailure from './MapFailure';
import MapHeader from './MapHeader';
import MapSheet from './MapSheet';

function summarize(pinCount, assetCount) {
  if (assetCount === 0) return null;
  const assets = countOf(assetCount, 'asset');
  return pinCount < assetCount ? `${formatNumber(pinCount)} of ${assets} located` : assets;
}

/** Sites and assets on the map, opening at `target` (`{ assetId }` or `{ siteId }`) if there is one. */
export default function AssetMap({ target, onBack }) {
  const filtering = useAssetFilters();
  const { canvas, buttons, pinCount, choice, dismiss } = useAssetMap(filtering, target);
  const renderRow = useAssetRows();

  function change(filters) {
    dismiss();
    filtering.change(filters);
  }
  const header = (
    <MapHeader
      filtering={{ ...filtering, change }}
      summary={summarize(pinCount, filtering.shown.length)}
      onBack={onBack}
    />
  );

  const list = (
    <>
      {header}
      <CardList
        data={filtering.shown}
        renderItem={renderRow}
        ListHeaderComponent={<MapFailure map={canvas.map} message="Here are the assets as a list." />}
        ListEmptyComponent={
          <Words tone="muted" center>
            {filtering.isFiltered ? 'Nothing matches' : 'No assets yet'}
          </Words>
        }
      />
    </>
  );

  return (
    <MapCanvas {...canvas} fallback={list}>
      {header}
      {pinCount === 0 && <EmptyMapNotice filtering={filtering} />}
      <MapButtons {...buttons} fitLabel="Show everything" style={styles.buttons} />
      {choice && <MapSheet choice={choice} onClose={dismiss} />}
    </MapCanvas>
  );
}

const styles = StyleSheet.create({ buttons: { bottom: space.lg } });
