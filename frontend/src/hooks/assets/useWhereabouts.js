import { describePlace, homeSiteIdOf, silenceOf } from '@picket/core';
import { useSites } from '../../context/OrgDataContext';
import { elapsedSince } from '../../utils/times';
import { useNow } from '../useNow';

/** An asset's home `site`, its `place` and when it was `seen` in words, and the kind of its `silence`. */
export function useWhereabouts(asset) {
  const site = useSites(({ byId }) => byId.get(homeSiteIdOf(asset)));
  // Silence since the last sync may be this phone's own, so it says nothing about the site.
  const knownUntil = useSites(({ offline, syncing, syncedAt }) => (offline || syncing ? syncedAt : Infinity));
  return {
    site,
    place: useNow((now) => describePlace(asset, site?.name, now)),
    seen: useNow((now) => (asset.lastSeenAt == null ? null : elapsedSince(asset.lastSeenAt, now))),
    silence: useNow((now) => silenceOf(asset, site, Math.min(now, knownUntil))),
  };
}
