import { memo } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../../theme';
import TagChips from '../tags/TagChips';
import { Icon, Panel, Stack, Words } from '../ui';
import AssetDisc from './AssetDisc';
import MissingPill from './MissingPill';
import StatusPill from './StatusPill';
import Whereabouts from './Whereabouts';

const DISC_SIZE = 40;
const TAGS_SHOWN = 2;

/** An asset's card in a list. Its handlers get the asset. With `selected` true or false, it is a checkbox. */
function AssetRow({ asset, selected, onPress, onLongPress }) {
  const styles = useStyles();
  const selecting = selected !== undefined;
  const isMissing = asset.missingSince != null;

  return (
    <Panel
      {...(selecting && { role: 'checkbox', 'aria-checked': selected })}
      onPress={() => onPress(asset)}
      onLongPress={onLongPress && (() => onLongPress(asset))}
      style={[styles.card, isMissing && styles.missing, selected && styles.selected]}
    >
      {selecting ? (
        <View style={styles.tick}>
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            tone={selected ? 'brand' : 'muted'}
            size={28}
          />
        </View>
      ) : (
        <AssetDisc asset={asset} size={DISC_SIZE} />
      )}
      <View style={styles.text}>
        <Stack row gap="sm" align="flex-start">
          <Words variant="strong" numberOfLines={2} style={styles.name}>
            {asset.name}
          </Words>
          <StatusPill asset={asset} />
        </Stack>
        <Whereabouts asset={asset} />
        {(isMissing || asset.tagIds.length > 0) && (
          <Stack row gap="xs" style={styles.chips}>
            {isMissing && <MissingPill />}
            <TagChips tagIds={asset.tagIds} max={isMissing ? 1 : TAGS_SHOWN} style={styles.tags} />
          </Stack>
        )}
      </View>
    </Panel>
  );
}

export default memo(AssetRow);

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: space.md },
  missing: { borderColor: colors.tones.bad.ink },
  // A tint would swallow the tag chips, which wear the same one.
  selected: { borderColor: colors.fill, boxShadow: `0 0 0 1px ${colors.fill}` },
  tick: { width: DISC_SIZE, height: DISC_SIZE, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
  name: { flex: 1 },
  chips: { marginTop: space.sm },
  tags: { flexShrink: 1 },
}));
