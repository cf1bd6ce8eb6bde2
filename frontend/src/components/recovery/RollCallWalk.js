import { tallyRollCall } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ROLL_CALL_LOOKS } from '../../constants/rollCall';
import { useAssets } from '../../context/OrgDataContext';
import OfflineBar from '../assets/OfflineBar';
import { CardList, CountTabs, Page, Stack, Words } from '../ui';
import RollCallActions from './RollCallActions';
import RollCallExport from './RollCallExport';
import RollCallProgress from './RollCallProgress';
import RollCallRow from './RollCallRow';

const NONE = {
  notHeard: 'Nothing is left to hear.',
  found: 'None of the expected assets has been heard.',
  unexpected: 'Nothing was heard that belongs elsewhere.',
};

/** A roll call under way, and its result once it is finished. */
export default function RollCallWalk({ site, rollCall, onChange }) {
  const navigation = useNavigation();
  const assets = useAssets();
  const tally = useMemo(() => tallyRollCall(rollCall, assets.items), [rollCall, assets.items]);
  const [chosen, setChosen] = useState(null);
  const result = chosen ?? (tally.notHeard.length > 0 ? 'notHeard' : 'found');
  const tabs = Object.entries(ROLL_CALL_LOOKS).map(([value, look]) => ({
    ...look,
    value,
    count: tally[value].length,
  }));
  const walk = { site, rollCall, tally, onChange };

  return (
    <Page
      title="Roll call"
      subtitle={site.name}
      onBack={navigation.goBack}
      actions={rollCall.finishedAt && <RollCallExport {...walk} />}
      footer={<RollCallActions {...walk} />}
    >
      <CardList
        data={tally[result]}
        renderItem={({ item }) => (
          <RollCallRow
            asset={item}
            result={result}
            heardAt={rollCall.heardAt[item.id]}
            startedAt={rollCall.startedAt}
          />
        )}
        ListHeaderComponent={
          <Stack>
            <OfflineBar list={assets} />
            <RollCallProgress {...walk} />
            <CountTabs label="Assets to show" tabs={tabs} value={result} onChange={setChosen} />
          </Stack>
        }
        ListEmptyComponent={
          <Stack grow justify="center">
            <Words tone="muted" center>
              {NONE[result]}
            </Words>
          </Stack>
        }
      />
    </Page>
  );
}
