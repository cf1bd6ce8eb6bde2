import { Children } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../../theme';
import Panel from './Panel';
import Stack from './Stack';
import Words from './Words';

/** A small caption over a panel of ruled rows, with a `note` beneath. `bare` leaves the panel out. */
export default function Section({ title, note, bare, children, style }) {
  const styles = useStyles();
  return (
    <Stack gap="sm" style={style}>
      {title ? (
        <Words role="heading" aria-level={2} variant="overline" tone="muted" style={styles.caption}>
          {title}
        </Words>
      ) : null}
      {bare ? (
        children
      ) : (
        <Panel style={styles.rows}>
          {Children.toArray(children).map((row, index) => (
            <View key={row.key} style={index > 0 && styles.ruled}>
              {row}
            </View>
          ))}
        </Panel>
      )}
      {note ? (
        <Words variant="small" tone="muted" style={styles.caption}>
          {note}
        </Words>
      ) : null}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  caption: { paddingHorizontal: space.xs },
  rows: { padding: 0 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
