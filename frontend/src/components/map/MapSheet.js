import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { corner, space, themedStyles } from '../../theme';
import AssetCard from './AssetCard';
import SharedSpotList from './SharedSpotList';
import SiteSummary from './SiteSummary';

const LIST_HEIGHTS = ['50%', '85%'];

// The library's own handle and backing announce themselves as sliders that have no value.
function Handle() {
  return <View style={useStyles().handle} />;
}

function Backing({ style }) {
  return <View style={[style, useStyles().backing]} />;
}

/** What is chosen on the map: an asset's card, a site's, or the assets that share one spot. */
export default function MapSheet({ choice: { asset, assets, site }, onClose }) {
  const styles = useStyles();
  useBackButton(onClose);
  return (
    <BottomSheet
      key={assets ? 'list' : 'card'}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose
      enableDynamicSizing={!assets}
      snapPoints={assets ? LIST_HEIGHTS : undefined}
      handleComponent={Handle}
      backgroundComponent={Backing}
      onClose={onClose}
    >
      {assets ? (
        <SharedSpotList assets={assets} onClose={onClose} />
      ) : (
        <BottomSheetView style={styles.card}>
          {asset ? (
            <AssetCard asset={asset} onClose={onClose} />
          ) : (
            <SiteSummary site={site} onClose={onClose} />
          )}
        </BottomSheetView>
      )}
    </BottomSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  backing: {
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: colors.surface,
    boxShadow: colors.floatingShadow,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.sm,
    borderRadius: corner.round,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  card: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
