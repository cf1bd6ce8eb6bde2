import { DEVICE_STANDINGS } from '@picket/core';
import { StyleSheet } from 'react-native';
import {
  Banner,
  BlankSlate,
  CardList,
  ChipRail,
  ChoiceChip,
  LoadFailure,
  LoadingCards,
  Page,
  SearchField,
} from '../../components/ui';
import { space } from '../../theme';
import DeviceCard from './DeviceCard';
import { STANDING_LOOKS } from './standings';
import { useDevices } from './useDevices';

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
      {offline && (
        <Banner
          tone="quiet"
          icon="cloud-offline"
          title="Offline – this list may be out of date"
          style={styles.inset}
        />
      )}
      <SearchField label="Search devices" value={search} onChange={setSearch} style={styles.inset} />
      <StandingChips {...devices} />
      {shown.length > 0 ? (
        <CardList data={shown} renderItem={renderDevice} />
      ) : (
        <BlankSlate
          icon="search"
          title="Nothing matches"
          message="Try a person's name or a phone's model."
          action={{ kind: 'tinted', label: 'Show all devices', onPress: showAll }}
        />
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
