import { formatNumber } from '@picket/core';
import { STATUS_LOOKS } from '../../constants/statuses';
import { Pill, Stack } from '../ui';

export default function SiteCounts({ counts }) {
  if (!counts) return null;
  const present = Object.entries(STATUS_LOOKS).filter(([status]) => counts[status] > 0);
  return (
    <Stack row wrap gap="xs">
      {present.length === 0 && <Pill icon="cube-outline" label="No assets here yet" />}
      {present.map(([status, look]) => (
        <Pill key={status} {...look} label={`${formatNumber(counts[status])} ${look.label.toLowerCase()}`} />
      ))}
    </Stack>
  );
}
