import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useColors } from '../../theme';
import { describeFailure } from '../../utils/failures';
import { ActionButton, Row, Section, Words } from '../ui';

const SHOWN_AT_FIRST = 4;

/** The newest entries of a `history`, `{ items, phase, error, retry }`, with a button that unfolds the rest. */
export default function HistorySection({ title, what, history, emptyMessage, noteWhenOpen, children }) {
  const { fill } = useColors();
  const [open, setOpen] = useState(false);
  const { items = [], phase, error, retry } = history;

  return (
    <Section title={title} note={open && noteWhenOpen}>
      {phase === 'loading' && (
        <ActivityIndicator aria-label={`Loading ${what}`} color={fill} style={styles.blank} />
      )}
      {phase === 'failed' && (
        <Row
          icon="cloud-offline"
          tone="warn"
          label={`Couldn't load ${what}`}
          detail={describeFailure(error)}
        />
      )}
      {phase === 'failed' && (
        <ActionButton kind="plain" label="Try again" aria-label={`Load ${what} again`} onPress={retry} />
      )}
      {phase === 'ready' && items.length === 0 && (
        <Words variant="small" tone="muted" center style={styles.blank}>
          {emptyMessage}
        </Words>
      )}
      {items.length > 0 && children(open ? items : items.slice(0, SHOWN_AT_FIRST))}
      {items.length > SHOWN_AT_FIRST && (
        <ActionButton
          kind="plain"
          label={open ? `Show fewer ${what}` : `Show the last ${items.length} ${what}`}
          onPress={() => setOpen(!open)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ blank: { padding: space.xl } });
