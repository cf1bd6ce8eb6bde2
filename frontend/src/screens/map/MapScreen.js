import { useNavigationState } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import AssetMap from '../../components/map/AssetMap';
import { Page, WhenLoaded } from '../../components/ui';
import { useAssets, useSites } from '../../context/OrgDataContext';
import { useColors } from '../../theme';

export default function MapScreen({ navigation, route }) {
  const { fill } = useColors();
  const lists = [useAssets(), useSites()];
  const isPushed = useNavigationState(({ routes }) => routes[0].key !== route.key);
  const onBack = isPushed ? navigation.goBack : undefined;

  if (lists.every(({ phase }) => phase === 'ready'))
    return <AssetMap target={route.params} onBack={onBack} />;

  return (
    <Page title="Map" onBack={onBack}>
      <WhenLoaded
        what="sites and assets"
        sources={lists}
        placeholder={
          <ActivityIndicator aria-label="Loading the map" size="large" color={fill} style={styles.waiting} />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1 } });
