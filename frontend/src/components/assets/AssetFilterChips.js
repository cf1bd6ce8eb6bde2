import { useSites, useTags } from '../../context/OrgDataContext';
import { PickerChip } from '../ui';

const optionsOf = (records) => records.map(({ id, name }) => ({ value: id, label: name }));

/** The site and tag chips for `useAssetFilters`. They go inside a ChipRail. */
export default function AssetFilterChips({ filters, onChange }) {
  const sites = useSites(({ items }) => items);
  const tags = useTags(({ items }) => items);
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
