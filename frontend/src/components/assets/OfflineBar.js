import { isSameDay } from 'date-fns/isSameDay';
import { useNow } from '../../hooks/useNow';
import { clockTime, dayName } from '../../utils/times';
import { OfflineBanner } from '../ui';

function lastSynced(at, now) {
  const day = isSameDay(at, now) ? '' : ` (${dayName(at, now)})`;
  return `last synced ${clockTime(at)}${day}`;
}

/** Says how old a `list` from OrgDataContext is, while it is offline. */
export default function OfflineBar({ list: { offline, syncedAt }, style }) {
  const detail = useNow((now) => (offline && syncedAt ? lastSynced(syncedAt, now) : null));
  return detail && <OfflineBanner detail={detail} style={style} />;
}
