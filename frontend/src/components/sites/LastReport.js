import { useNow } from '../../hooks/useNow';
import { elapsedSince } from '../../utils/times';
import FactLine from '../map/FactLine';

/** When a phone last reported from a site, which tells a quiet site from an unwatched one. */
export default function LastReport({ at }) {
  const words = useNow((now) =>
    at ? `A phone reported here ${elapsedSince(at, now)}` : 'No phone has reported here yet',
  );
  return <FactLine icon="radio-outline">{words}</FactLine>;
}
