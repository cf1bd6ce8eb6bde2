import { ALERT_LOOKS } from '../../constants/alerts';
import { useSites } from '../../context/OrgDataContext';
import { optionsOf } from '../../utils/options';
import { ChipRail, ChoiceChip, PickerChip } from '../ui';

const TYPE_OPTIONS = ['left', 'returned', 'found'].map((value) => ({ value, ...ALERT_LOOKS[value] }));

export default function AlertFilters({ filters, onChange }) {
  const sites = useSites(({ items }) => items);
  const change = (part) => onChange({ ...filters, ...part });
  return (
    <ChipRail>
      <ChoiceChip
        label="Unacknowledged"
        selected={filters.unacknowledged}
        onPress={() => change({ unacknowledged: !filters.unacknowledged })}
      />
      <PickerChip
        label="Type"
        anyLabel="All types"
        anyIcon="notifications"
        options={TYPE_OPTIONS}
        value={filters.type}
        onChange={(type) => change({ type })}
      />
      <PickerChip
        label="Site"
        anyLabel="All sites"
        options={optionsOf(sites)}
        value={filters.siteId}
        onChange={(siteId) => change({ siteId })}
      />
    </ChipRail>
  );
}
