import { clusterPins, countOf, formatNumber, placeLabels } from '@picket/core';
import { useMemo } from 'react';
import ClusterRing from '../../components/map/ClusterRing';
import { pinMarker } from '../../components/map/Pin';
import { areaShape, discShape, ownPositionShapes } from '../../components/map/shapes';
import SiteLabel, { labelSizeOf } from '../../components/map/SiteLabel';
import { STATUS_LOOKS } from '../../constants/statuses';
import { useMapTones } from './useMapTones';

const PIN_ICONS = { on_site: 'checkmark-sharp', off_site: 'exit', unknown: 'help-sharp' };

function assetMarker({ id, point, asset, status }, chosen) {
  const { label, tone } = STATUS_LOOKS[status];
  const icon = asset.missingSince ? 'flag' : PIN_ICONS[status];
  return pinMarker({
    id,
    point,
    tone,
    icon,
    size: chosen ? 'chosen' : 'usual',
    label: `${asset.name}, ${label}`,
  });
}

function groupMarker({ id, point, pins, counts }, chosen) {
  const mix = Object.entries(STATUS_LOOKS)
    .filter(([status]) => counts[status])
    .map(([status, look]) => `${formatNumber(counts[status])} ${look.label}`);
  const label = `${countOf(pins.length, 'asset')}: ${mix.join(', ')}`;
  const size = pins.length < 10 ? 46 : 52;
  const view = <ClusterRing counts={counts} total={pins.length} size={size} chosen={chosen} />;
  return { key: `group ${id} ${label} ${chosen}`, point, label, width: size, height: size, view };
}

/** The shapes and markers of the Map tab. Its two handlers keep their identity between renders. */
export function useAssetLayers({ pins, sites, view, satellite, fix, choice, onCluster, onSite }) {
  const tones = useMapTones(satellite);
  const chosenSiteId = choice?.site?.id;
  const chosenPinId = (choice?.asset ?? choice?.assets?.[0])?.id;

  const areas = useMemo(
    () =>
      sites.map((site) =>
        areaShape(site.id, site, tones.good.ink, site.id === chosenSiteId ? 'chosen' : 'normal'),
      ),
    [sites, tones, chosenSiteId],
  );

  const markers = useMemo(() => {
    if (!view) return [];
    const clusters = clusterPins(pins, view);
    const names = placeLabels(sites, clusters, view, labelSizeOf).map(({ site, ...label }) => ({
      ...label,
      key: `name ${site.id} ${site.name}`,
      label: site.name,
      view: <SiteLabel name={site.name} />,
      onPress: () => onSite(site),
    }));
    const discs = clusters.map((cluster) => {
      const chosen = Boolean(chosenPinId) && cluster.pins.some(({ id }) => id === chosenPinId);
      const marker =
        cluster.pins.length === 1 ? assetMarker(cluster.pins[0], chosen) : groupMarker(cluster, chosen);
      return { ...marker, onPress: () => onCluster(cluster, view) };
    });
    return [...names, ...discs];
  }, [pins, sites, view, chosenPinId, onCluster, onSite]);

  const pin = choice?.asset?.lastAccuracyM > 0 && pins.find(({ id }) => id === chosenPinId);
  const accuracy = pin
    ? [
        discShape(
          'accuracy',
          pin.point,
          choice.asset.lastAccuracyM,
          tones[STATUS_LOOKS[pin.status].tone].ink,
          'faint',
        ),
      ]
    : [];
  return { shapes: [...areas, ...accuracy, ...ownPositionShapes(fix, view)], markers };
}
