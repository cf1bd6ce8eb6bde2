import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWhereabouts } from '../../hooks/assets/useWhereabouts';
import { useHapticPulse } from '../../hooks/recovery/useHapticPulse';
import { useWarmth } from '../../hooks/recovery/useWarmth';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import ProblemBanner from '../scanning/ProblemBanner';
import { Page, Row, Section, SwitchRow } from '../ui';
import WarmthMeter from './WarmthMeter';

export default function Finder({ asset }) {
  const navigation = useNavigation();
  const active = useIsFocused();
  const reading = useWarmth(asset, active);
  const { place, seen } = useWhereabouts(asset);
  const [vibrates, setVibrates] = useState(true);
  useHapticPulse(active && vibrates ? reading.warmth : null);
  useKeepAwake(active);

  return (
    <Page scroll title="Find it" subtitle={asset.name} onBack={navigation.goBack}>
      {reading.problem && <ProblemBanner problem={reading.problem} />}
      <WarmthMeter {...reading} />
      <Section>
        {seen && (
          <Row
            icon="map"
            label={`Last seen ${seen}`}
            detail={place}
            onPress={() => navigation.navigate('Map', { assetId: asset.id })}
          />
        )}
        <SwitchRow icon="pulse" label="Vibrate" value={vibrates} onChange={setVibrates} />
      </Section>
    </Page>
  );
}
