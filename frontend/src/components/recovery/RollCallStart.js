import {
  countOf,
  describeTally,
  expectedAt,
  seesEverything,
  startRollCall,
  tallyRollCall,
} from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAssets } from '../../context/OrgDataContext';
import { useMember } from '../../context/SessionContext';
import { useNow } from '../../hooks/useNow';
import { dayAndTime } from '../../utils/times';
import OfflineBar from '../assets/OfflineBar';
import { ActionButton, IconDisc, Page, Row, Section, Stack, Words } from '../ui';
import AwayBanner from './AwayBanner';

function EarlierRollCall({ rollCall, assets, onOpen }) {
  const started = useNow((now) => dayAndTime(rollCall.startedAt, now));
  return (
    <Section>
      <Row
        icon={rollCall.finishedAt ? 'document-text' : 'play'}
        label={rollCall.finishedAt ? 'See the last result' : 'Continue the last one'}
        detail={`${started} · ${describeTally(tallyRollCall(rollCall, assets))}`}
        onPress={() => onOpen(rollCall)}
      />
    </Section>
  );
}

export default function RollCallStart({ site, earlier, onOpen }) {
  const navigation = useNavigation();
  const assets = useAssets();
  const scope = seesEverything(useMember()) ? '' : ' It covers the assets with your tags.';
  const expected = expectedAt(site, assets.items).length;
  const start = () => onOpen(startRollCall(site, assets.items, Date.now()));

  return (
    <Page
      scroll
      title="Roll call"
      subtitle={site.name}
      onBack={navigation.goBack}
      footer={<ActionButton label="Start roll call" icon="walk" onPress={start} />}
    >
      <OfflineBar list={assets} />
      <AwayBanner site={site} />
      <Stack gap="lg" align="center" justify="center" style={styles.hero}>
        <IconDisc icon="checkmark-done" size={80} />
        <Stack gap="xs" style={styles.text}>
          <Words role="heading" aria-level={2} variant="title" center>
            {expected > 0 ? `${countOf(expected, 'asset')} should be here` : 'Nothing is known to be here'}
          </Words>
          <Words tone="muted" center>
            {`Walk the site with this screen open, and step into containers and vans. Each asset ticks off as its beacon is heard.${scope}`}
          </Words>
        </Stack>
      </Stack>
      {earlier && <EarlierRollCall rollCall={earlier} assets={assets.items} onOpen={onOpen} />}
    </Page>
  );
}

const styles = StyleSheet.create({ hero: { flexGrow: 1 }, text: { width: '100%', maxWidth: 320 } });
