import { isSameDay } from 'date-fns/isSameDay';
import { useNow } from '../../hooks/useNow';
import { clockTime, dayName } from '../../utils/times';
import { Banner } from '../ui';

function lastSynced(at, now) {
  const day = isSameDay(at, now) ? '' : ` (${dayName(at, now)})`;
  return `Offline – last synced ${clockTime(at)}${day}`;
}

/** Says how old a `list` from OrgDataContext is, while it is offline. */
export default function OfflineBar({ list: { offline, syncedAt }, style }) {
  const title = useNow((now) => (offline && syncedAt ? lastSynced(syncedAt, now) : null));
  return title && <Banner tone="warn" icon="cloud-offline" title={title} style={style} />;
}
