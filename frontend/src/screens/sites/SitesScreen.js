import { filterByPhrase } from '@picket/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import OfflineBar from '../../components/assets/OfflineBar';
import SiteCard from '../../components/sites/SiteCard';
import {
  BlankSlate,
  CardList,
  LoadFailure,
  LoadingCards,
  NoMatches,
  Page,
  RoundButton,
  SearchField,
} from '../../components/ui';
import { useSites } from '../../context/OrgDataContext';
import { useSiteCounts } from '../../hooks/sites/useSiteCounts';
import { space } from '../../theme';

const SEARCHABLE_FROM = 8;

export default function SitesScreen({ navigation }) {
  const sites = useSites();
  const countsAt = useSiteCounts();
  const [search, setSearch] = useState('');
  const add = () => navigation.navigate('SiteEdit');

  function content() {
    if (sites.phase === 'loading') return <LoadingCards />;
    if (sites.phase === 'failed')
      return <LoadFailure what="sites" error={sites.error} onRetry={sites.retry} />;
    if (sites.items.length === 0) {
      return (
        <BlankSlate
          icon="shapes"
          title="Define your first site"
          message="Draw the boundary of a yard or a building. Picket tells you when equipment crosses it."
          action={{ label: 'Add site', icon: 'add', onPress: add }}
        />
      );
    }
    const shown = filterByPhrase(sites.items, search);
    if (shown.length === 0) return <NoMatches what="sites" onClear={() => setSearch('')} />;
    return (
      <CardList data={shown} renderItem={({ item }) => <SiteCard site={item} counts={countsAt(item.id)} />} />
    );
  }

  return (
    <Page
      title="Sites"
      actions={
        sites.items.length > 0 && <RoundButton kind="primary" icon="add" label="Add site" onPress={add} />
      }
    >
      <OfflineBar list={sites} style={styles.bar} />
      {(sites.items.length >= SEARCHABLE_FROM || search !== '') && (
        <SearchField label="Search sites" value={search} onChange={setSearch} style={styles.bar} />
      )}
      {content()}
    </Page>
  );
}

const styles = StyleSheet.create({ bar: { marginHorizontal: space.lg, marginBottom: space.sm } });
