import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import TagChips from '../tags/TagChips';
import { OptionSheet, Panel, RoundButton, Stack, Words } from '../ui';

const asOption = ({ id, name, serial }) => ({ value: id, label: name, detail: serial || undefined });

/** The asset that the next beacon goes to. Tools lie in no order, so any that is `waiting` can be looked up. */
function AssetInHand({ asset, waiting, onChoose }) {
  const [choosing, setChoosing] = useState(false);
  return (
    <Panel style={styles.card}>
      <Stack grow gap="xs" aria-live="polite">
        <Words role="heading" aria-level={2} variant="title" numberOfLines={3}>
          {asset.name}
        </Words>
        {asset.serial ? <Words tone="soft">{`Serial ${asset.serial}`}</Words> : null}
        <TagChips tagIds={asset.tagIds} max={2} />
      </Stack>
      <RoundButton
        icon="search"
        kind="tinted"
        label="Choose another asset"
        onPress={() => setChoosing(true)}
      />
      <OptionSheet
        visible={choosing}
        title="Which asset is in your hand?"
        options={waiting.map(asOption)}
        value={asset.id}
        onChange={onChoose}
        onClose={() => setChoosing(false)}
      />
    </Panel>
  );
}

export default memo(AssetInHand);

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', gap: space.md } });
