import { useNavigationState } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import AssetMap from '../../components/map/AssetMap';
import { LoadFailure, Page } from '../../components/ui';
import { useAssets, useSites } from '../../context/OrgDataContext';
import { useColors } from '../../theme';

export default function MapScreen({ navigation, route }) {
  const { fill } = useColors();
  const lists = [useAssets(), useSites()];
  const isPushed = useNavigationState(({ routes }) => routes[0].key !== route.key);
  const onBack = isPushed ? navigation.goBack : undefined;

  if (lists.every(({ phase }) => phase === 'ready'))
    return <AssetMap target={route.params} onBack={onBack} />;
  const failed = lists.filter(({ phase }) => phase === 'failed');
  return (
    <Page title="Map" onBack={onBack}>
      {failed.length > 0 ? (
        <LoadFailure
          what="sites and assets"
          error={failed[0].error}
          onRetry={() => failed.forEach(({ retry }) => retry())}
        />
      ) : (
        <ActivityIndicator aria-label="Loading the map" size="large" color={fill} style={styles.waiting} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1 } });
