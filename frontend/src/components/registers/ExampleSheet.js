import { View } from 'react-native';
import { space, themedStyles } from '../../theme';
import { Panel, Words } from '../ui';

const ROWS = [
  ['Name', 'Serial', 'Tags'],
  ['Hammer drill', 'HD-2041', 'Tools'],
  ['Laser level', 'LL-0387', 'Survey'],
  ['Generator', 'GN-5520', 'Plant'],
];
const WIDTHS = [4, 3, 3];

/** A picture of a small spreadsheet, to show what kind of file is meant. */
export default function ExampleSheet() {
  const styles = useStyles();
  return (
    <Panel
      accessible
      role="img"
      aria-label="A spreadsheet with the columns Name, Serial and Tags"
      style={styles.sheet}
    >
      {ROWS.map((cells, row) => (
        <View key={cells[0]} style={[styles.row, row === 0 ? styles.header : styles.ruled]}>
          {cells.map((cell, column) => (
            <View key={cell} style={[styles.cell, { flex: WIDTHS[column] }, column > 0 && styles.divided]}>
              <Words
                variant={row === 0 ? 'label' : 'small'}
                tone={row === 0 ? 'brand' : 'soft'}
                numberOfLines={1}
              >
                {cell}
              </Words>
            </View>
          ))}
        </View>
      ))}
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: { padding: 0, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  header: { backgroundColor: colors.tones.brand.tint },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
  cell: { paddingLeft: space.md, paddingVertical: space.sm },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
}));
