import { formatNumber } from '@picket/core';
import { StyleSheet, View } from 'react-native';
import { useAssets } from '../../context/OrgDataContext';
import { space, TITLE_BAR_HEIGHT } from '../../theme';
import { ActionButton, RoundButton, Stack, Words } from '../ui';

/** Stands in for the title bar, at its height, so that rows stay under the finger when picking starts. */
export default function SelectionTitle({ selection: { ids, pick, end }, shown }) {
  const picked = useAssets(({ items }) => items).filter(({ id }) => ids.has(id));
  const pickedInSight = shown.filter(({ id }) => ids.has(id)).length;
  const hidden = picked.length - pickedInSight;

  return (
    <Stack row gap="xs" style={styles.bar}>
      <RoundButton icon="close" label="Stop selecting" onPress={end} />
      <View aria-live="polite" style={styles.titles}>
        <Words role="heading" aria-level={1} variant="heading" numberOfLines={1}>
          {picked.length > 0 ? `${formatNumber(picked.length)} selected` : 'Select assets'}
        </Words>
        {hidden > 0 && (
          <Words variant="small" tone="muted" numberOfLines={1}>
            {`${formatNumber(hidden)} hidden by filters`}
          </Words>
        )}
      </View>
      {pickedInSight < shown.length ? (
        <ActionButton
          kind="plain"
          size="small"
          label="Select all"
          onPress={() => pick([...picked, ...shown])}
        />
      ) : (
        <ActionButton kind="plain" size="small" label="Select none" onPress={() => pick([])} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TITLE_BAR_HEIGHT, paddingLeft: space.xs },
  titles: { flex: 1 },
});
