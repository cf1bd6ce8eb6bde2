import { foldAlerts, inOrderOfEvents, sortByName } from '@picket/core';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import AlertHero from '../../components/alerts/AlertHero';
import AlertList from '../../components/alerts/AlertList';
import AlertPage from '../../components/alerts/AlertPage';
import AlertPlace from '../../components/alerts/AlertPlace';
import OfflineBar from '../../components/assets/OfflineBar';
import { Stack } from '../../components/ui';
import { useSites } from '../../context/OrgDataContext';
import { useAlertGroup } from '../../hooks/alerts/useAlerts';
import { space } from '../../theme';

/** A notice opens its whole group. A card in the list opens only the movement that holds the alert `foldOf`. */
function chosenAlerts(group, foldOf) {
  const fold = foldOf && foldAlerts(group).find(({ alerts }) => alerts.some(({ id }) => id === foldOf));
  const named = (fold?.alerts ?? group).map((alert) => ({ id: alert.id, name: alert.assetName, alert }));
  return sortByName(named)
    .map(({ alert }) => alert)
    .sort((a, b) => inOrderOfEvents(b, a));
}

export default function AlertGroupScreen({ route, navigation }) {
  const { groupId, foldOf } = route.params;
  const live = useAlertGroup(groupId);
  const sites = useSites();
  const alerts = useMemo(() => chosenAlerts(live.items ?? [], foldOf), [live.items, foldOf]);
  const oneByOne = useMemo(() => alerts.flatMap((alert) => foldAlerts([alert])), [alerts]);
  const open = useCallback(({ id }) => navigation.navigate('AlertDetail', { alertId: id }), [navigation]);

  return (
    <AlertPage live={live} alerts={alerts}>
      <AlertList
        folds={oneByOne}
        onOpen={open}
        ListHeaderComponent={
          <Stack gap="xl" style={styles.header}>
            <OfflineBar list={sites} />
            <AlertHero alerts={alerts} />
            <AlertPlace alerts={alerts} />
          </Stack>
        }
      />
    </AlertPage>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.sm } });
