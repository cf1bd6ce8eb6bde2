import { countOf, expectedAt } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useHasRole } from '../../context/SessionContext';
import OutlineTile from '../sites/OutlineTile';
import { BlankSlate, CardList, Icon, Panel, Row, Words } from '../ui';

export default function SiteChooser({ sites, assets, onChoose }) {
  const navigation = useNavigation();
  const canDraw = useHasRole('manager');
  if (sites.length === 0) {
    return (
      <BlankSlate
        icon="business"
        title="No sites yet"
        message="A roll call checks what is at one site, so a site must be drawn first."
        action={canDraw && { label: 'Add site', onPress: () => navigation.navigate('SiteEdit') }}
      />
    );
  }

  const renderSite = ({ item: site }) => (
    <Panel onPress={() => onChoose(site.id)} style={styles.card}>
      <Row
        leading={<OutlineTile boundary={site} size={48} />}
        label={site.name}
        detail={`${countOf(expectedAt(site, assets).length, 'asset')} expected`}
        trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
      />
    </Panel>
  );
  return (
    <CardList
      data={sites}
      renderItem={renderSite}
      ListHeaderComponent={<Words tone="muted">Which site are you at?</Words>}
    />
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
