import { DEVICE_STANDINGS } from '@picket/core';
import { StyleSheet } from 'react-native';
import DeviceCard from '../../components/devices/DeviceCard';
import {
  BlankSlate,
  CardList,
  ChipRail,
  ChoiceChip,
  LoadFailure,
  LoadingCards,
  NoMatches,
  OfflineBanner,
  Page,
  SearchField,
} from '../../components/ui';
import { STANDING_LOOKS } from '../../constants/standings';
import { useDevices } from '../../hooks/devices/useDevices';
import { space } from '../../theme';

const renderDevice = ({ item }) => <DeviceCard device={item} />;

function StandingChips({ byStanding, standing, setStanding }) {
  return (
    <ChipRail>
      {DEVICE_STANDINGS.filter((each) => byStanding.has(each) || each === standing).map((each) => (
        <ChoiceChip
          key={each}
          icon={STANDING_LOOKS[each].icon}
          label={`${STANDING_LOOKS[each].label} ${byStanding.get(each)?.length ?? 0}`}
          selected={each === standing}
          onPress={() => setStanding(each === standing ? null : each)}
        />
      ))}
    </ChipRail>
  );
}

function DeviceList() {
  const devices = useDevices();
  const { phase, error, offline, retry, total, shown, search, setSearch, setStanding } = devices;

  if (phase === 'loading') return <LoadingCards />;
  if (phase === 'failed') return <LoadFailure what="devices" error={error} onRetry={retry} />;
  if (total === 0) {
    return (
      <BlankSlate
        icon="phone-portrait"
        title="No devices yet"
        message="A phone appears here when someone signs in on it."
      />
    );
  }

  function showAll() {
    setSearch('');
    setStanding(null);
  }

  return (
    <>
      {offline && <OfflineBanner style={styles.inset} />}
      <SearchField label="Search devices" value={search} onChange={setSearch} style={styles.inset} />
      <StandingChips {...devices} />
      {shown.length > 0 ? (
        <CardList data={shown} renderItem={renderDevice} />
      ) : (
        <NoMatches what="devices" message="Try a person's name or a phone's model." onClear={showAll} />
      )}
    </>
  );
}

export default function DevicesScreen({ navigation }) {
  return (
    <Page title="Devices" onBack={navigation.goBack}>
      <DeviceList />
    </Page>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: space.lg, marginBottom: space.sm },
});
