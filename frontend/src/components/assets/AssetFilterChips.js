import { useMemo } from 'react';
import { useAssets, useSites, useTags } from '../../context/OrgDataContext';
import { optionsOf } from '../../utils/options';
import { PickerChip } from '../ui';

/** Staff see only part of the register, so most of the organization's tags would match nothing for them. */
function useTagsInUse(chosenId) {
  const assets = useAssets(({ items }) => items);
  const inUse = useMemo(() => new Set(assets.flatMap(({ tagIds }) => tagIds)), [assets]);
  return useTags(({ items }) => items).filter(({ id }) => inUse.has(id) || id === chosenId);
}

/** The site and tag chips for `useAssetFilters`. They go inside a ChipRail. */
export default function AssetFilterChips({ filters, onChange }) {
  const sites = useSites(({ items }) => items);
  const tags = useTagsInUse(filters.tagId);
  return (
    <>
      {sites.length > 0 && (
        <PickerChip
          label="Site"
          anyLabel="All sites"
          options={optionsOf(sites)}
          value={filters.siteId}
          onChange={(siteId) => onChange({ siteId })}
        />
      )}
      {tags.length > 0 && (
        <PickerChip
          label="Tag"
          anyLabel="All tags"
          options={optionsOf(tags)}
          value={filters.tagId}
          onChange={(tagId) => onChange({ tagId })}
        />
      )}
    </>
  );
}
