import { View } from 'react-native';
import { space, themedStyles } from '../../theme';
import Panel from './Panel';
import Words from './Words';

/** Two or three short `facts`, each `{ label, value, tone }`, side by side. */
export default function FactStrip({ facts, style }) {
  const styles = useStyles();
  return (
    <Panel style={[styles.strip, style]}>
      {facts.map(({ label, value, tone }, index) => (
        <View key={label} accessible style={[styles.fact, index > 0 && styles.ruled]}>
          <Words variant="strong" tone={tone} center numberOfLines={4}>
            {value}
          </Words>
          <Words variant="tiny" tone="muted" center>
            {label}
          </Words>
        </View>
      ))}
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: space.md },
  fact: { flex: 1, justifyContent: 'center', paddingHorizontal: space.sm },
  ruled: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
}));
