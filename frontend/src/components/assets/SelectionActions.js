import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAssets } from '../../context/OrgDataContext';
import { useDeleteAssets, useMarkMissing } from '../../hooks/assets/useAssetActions';
import { corner, space, TOUCH_TARGET, useColors } from '../../theme';
import { Icon, Stack, Touchable, Words } from '../ui';
import RetagSheet from './RetagSheet';

function Tool({ label, icon, tone = 'brand', busy, onPress, ...rest }) {
  const { ink, tint } = useColors().tones[tone];
  return (
    <Touchable
      aria-busy={busy}
      onPress={() => onPress()}
      style={[styles.tool, { backgroundColor: tint }]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : <Icon name={icon} tone={tone} />}
      <Words variant="tiny" tone={tone} center>
        {label}
      </Words>
    </Touchable>
  );
}

/** What can be done to the assets of a selection. */
export default function SelectionActions({ selection: { ids, end } }) {
  const picked = useAssets(({ items }) => items).filter(({ id }) => ids.has(id));
  const [tagging, setTagging] = useState(false);
  const marking = useMarkMissing(end);
  const deleting = useDeleteAssets(end);
  const disabled = picked.length === 0 || marking.busy || deleting.busy;
  const allMissing = picked.length > 0 && picked.every(({ missingSince }) => missingSince);

  return (
    <Stack row gap="sm" align="stretch">
      <Tool icon="pricetag" label="Change tags" disabled={disabled} onPress={() => setTagging(true)} />
      <Tool
        icon={allMissing ? 'checkmark-circle' : 'flag'}
        label={allMissing ? 'Mark found' : 'Mark missing'}
        disabled={disabled}
        busy={marking.busy}
        onPress={() => marking.run(picked, !allMissing)}
      />
      <Tool
        icon="trash"
        label="Delete"
        tone="bad"
        disabled={disabled}
        busy={deleting.busy}
        onPress={() => deleting.run(picked)}
      />
      {tagging && <RetagSheet assets={picked} onSaved={end} onClose={() => setTagging(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: corner.control,
  },
});
