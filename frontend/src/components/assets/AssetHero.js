import { StyleSheet } from 'react-native';
import TagChips from '../tags/TagChips';
import { Stack, Words } from '../ui';
import AssetDisc from './AssetDisc';
import StatusPill from './StatusPill';

export default function AssetHero({ asset }) {
  return (
    <Stack row gap="lg" align="flex-start">
      <AssetDisc asset={asset} size={60} />
      <Stack grow gap="sm">
        <Words role="heading" aria-level={2} variant="title" selectable>
          {asset.name}
        </Words>
        <Stack row wrap gap="xs" align="flex-start">
          <StatusPill asset={asset} />
          <TagChips tagIds={asset.tagIds} style={styles.tags} />
        </Stack>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ tags: { maxWidth: '100%' } });
