import { StyleSheet, View } from 'react-native';
import { useWhereabouts } from '../../hooks/useWhereabouts';
import { Words } from '../ui';

const SILENCES = {
  unheard: { tone: 'warn', text: 'Others there were heard, not this one' },
  unscanned: { tone: 'muted', text: 'Nobody has scanned there since' },
};

/** Where an asset is and when it was seen, and why it is silent if it is. A long site name gives way first. */
export default function Whereabouts({ asset }) {
  const { place, seen, silence } = useWhereabouts(asset);
  return (
    <View>
      <View style={styles.line}>
        <Words variant="small" tone="soft" numberOfLines={1} style={styles.place}>
          {place}
        </Words>
        {seen && (
          <Words variant="small" tone="muted" style={styles.seen}>
            {asset.currentSiteId ? ` · ${seen}` : ` · seen ${seen}`}
          </Words>
        )}
      </View>
      {silence && (
        <Words variant="small" tone={SILENCES[silence].tone}>
          {SILENCES[silence].text}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  place: { flexShrink: 1 },
  seen: { flexShrink: 0 },
});
