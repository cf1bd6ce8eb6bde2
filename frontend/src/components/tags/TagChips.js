import { StyleSheet } from 'react-native';
import { useTags } from '../../context/OrgDataContext';
import { Pill, Stack } from '../ui';

/** A record's tags. With `max` they keep to one line, and a count stands for the rest. */
export default function TagChips({ tagIds, max, style }) {
  const { byId } = useTags();
  const tags = tagIds.map((id) => byId.get(id)).filter(Boolean);
  if (tags.length === 0) return null;
  return (
    <Stack row wrap={!max} gap="xs" style={style}>
      {tags.slice(0, max).map(({ id, name }) => (
        <Pill key={id} tone="brand" label={name} style={styles.chip} />
      ))}
      {tags.length > max && <Pill tone="brand" label={`+${tags.length - max}`} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1 } });
