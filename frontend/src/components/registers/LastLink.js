import { StyleSheet } from 'react-native';
import { ActionButton, Icon, Stack, Words } from '../ui';

/** The latest link made, with the way to take it back. */
export default function LastLink({ linking: { links, undo } }) {
  const last = links.at(-1);
  if (!last) return null;
  return (
    <Stack row gap="sm">
      <Icon name="checkmark-circle" tone="good" />
      <Words aria-live="polite" variant="label" tone="good" numberOfLines={1} style={styles.text}>
        {`Linked ${last.asset.name}`}
      </Words>
      <ActionButton label="Undo" kind="plain" size="small" busy={undo.busy} onPress={() => undo.run(last)} />
    </Stack>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
