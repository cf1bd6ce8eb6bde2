import { View } from 'react-native';
import { useWhereabouts } from '../../hooks/assets/useWhereabouts';
import { Words } from '../ui';

const SILENCES = {
  unheard: { tone: 'warn', text: 'Others there were heard, not this one' },
  unscanned: { tone: 'muted', text: 'Nobody has scanned there since' },
};

const unbroken = (words) => words.replaceAll(' ', '\u00a0');

/** Where an asset is and when it was seen, and why it is silent if it is. */
export default function Whereabouts({ asset }) {
  const { place, seen, silence } = useWhereabouts(asset);
  // After "Left North Yard", a bare time would read as the time that it left.
  const time = asset.currentSiteId ? seen : `seen ${seen}`;
  return (
    <View>
      <Words variant="small" tone="muted">
        <Words variant="small" tone="soft">
          {place}
        </Words>
        {seen && ` · ${unbroken(time)}`}
      </Words>
      {silence && (
        <Words variant="small" tone={SILENCES[silence].tone}>
          {SILENCES[silence].text}
        </Words>
      )}
    </View>
  );
}
