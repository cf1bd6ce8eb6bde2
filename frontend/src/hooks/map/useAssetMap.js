import { cameraSplitting, extentOf, indexSites, isInView, ZOOM } from '@picket/core';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAssets, useSites } from '../../context/OrgDataContext';
import { space } from '../../theme';
import { useAssetLayers } from './useAssetLayers';
import { useMapView } from './useMapView';
import { useOwnPosition } from './useOwnPosition';
import { usePins } from './usePins';

// Room for the title and chips, the round buttons, and a card.
const CLEAR_OF = { header: 150, buttons: 170, card: 290, sides: 44 };

/** Turns the ids that were picked into live records, or into null once they are gone. */
function useChoice(picked) {
  const assetsById = useAssets(({ byId }) => byId);
  const site = useSites(({ byId }) => byId.get(picked?.siteId));
  return useMemo(() => {
    if (site) return { site };
    const assets = (picked?.assetIds ?? []).map((id) => assetsById.get(id)).filter(Boolean);
    if (assets.length === 0) return null;
    return assets.length === 1 ? { asset: assets[0] } : { assets };
  }, [picked, assetsById, site]);
}

/** The state of the Map tab: what is chosen on it, where it looks, and what it draws. */
export function useAssetMap({ shown, filters, isFiltered }, { assetId, siteId } = {}) {
  const { top } = useSafeAreaInsets();
  const sites = useSites(({ items }) => items);
  const pins = usePins(shown);
  const map = useMapView();
  const { show } = map;
  const [satellite, setSatellite] = useState(false);
  const [picked, pick] = useState({ siteId, assetIds: assetId ? [assetId] : [] });
  const choice = useChoice(picked);
  const { fix, locate, locating } = useOwnPosition({ following: useIsFocused() && map.phase === 'ready' });

  const [padding, aboveCard] = useMemo(() => {
    const sides = { top: top + CLEAR_OF.header, right: CLEAR_OF.sides, left: CLEAR_OF.sides };
    return [CLEAR_OF.buttons, CLEAR_OF.card].map((bottom) => ({ ...sides, bottom }));
  }, [top]);

  const isBare = sites.length + pins.length === 0 && !isFiltered;
  function everything() {
    if (isBare) return fix ? [fix] : [];
    const framed = isFiltered ? sites.filter(({ id }) => id === filters.siteId) : sites;
    return [...framed.flatMap(extentOf), ...pins.map(({ point }) => point)];
  }
  const fitAll = () => show(everything(), { padding, maxZoom: ZOOM.street });

  const [opening] = useState(() => {
    const pin = pins.find(({ id }) => id === assetId);
    if (pin) return { points: [pin.point], padding: aboveCard, maxZoom: ZOOM.street + 1 };
    if (choice?.site) return { points: extentOf(choice.site), padding: aboveCard };
    return { points: everything(), padding, maxZoom: ZOOM.street };
  });

  // A filter's result may lie off screen, and so may the first thing to appear on an empty map.
  const subject = [filters.status, filters.siteId, filters.tagId, isBare, isBare && Boolean(fix)].join();
  const framedSubject = useRef(subject);
  const reframe = useEffectEvent(fitAll);
  useEffect(() => {
    if (framedSubject.current !== subject) reframe();
    framedSubject.current = subject;
  }, [subject]);

  const onSite = useCallback((site) => pick({ siteId: site.id }), []);
  const onCluster = useCallback(
    (cluster, view) => {
      const closer = cameraSplitting(cluster, view, padding);
      pick(closer ? null : { assetIds: cluster.pins.map(({ id }) => id) });
      if (closer) return show([closer.center], { maxZoom: closer.zoom });
      const clear =
        cluster.pins.length > 1 ? { ...aboveCard, bottom: view.height / 2 + space.xxl } : aboveCard;
      if (!isInView(view, cluster.point, { ...clear, left: 0, right: 0 })) {
        show([cluster.point], { padding: clear, maxZoom: view.zoom });
      }
    },
    [show, padding, aboveCard],
  );

  function tapGround(point) {
    const [smallest] = indexSites(sites).idsAround(point);
    pick(choice ? null : { siteId: smallest });
  }

  async function showMe() {
    const here = await locate();
    if (here) show([here], { maxZoom: ZOOM.street });
  }

  const layers = useAssetLayers({ pins, sites, view: map.view, satellite, fix, choice, onCluster, onSite });
  return {
    canvas: { map, opening, satellite, onTap: tapGround, ...layers },
    buttons: { satellite, onSatellite: setSatellite, onFit: fitAll, locating, onLocate: showMe },
    pinCount: pins.length,
    choice,
    dismiss: useCallback(() => pick(null), []),
  };
}
