import 'leaflet/dist/leaflet.css';
import { extentOf } from '@picket/core';
import { useColors } from '@picket/frontend/src/theme.js';
import L from 'leaflet';
import { useCallback, useEffect, useState } from 'react';
import { drawWorld } from '../../world/index.js';
import { ORIGIN } from '../../world/origin.js';
import { useSimulation, useSimulationState } from '../SimulationContext.js';

const OPTIONS = {
  center: ORIGIN,
  zoom: 16,
  minZoom: 3,
  maxZoom: 20,
  zoomSnap: 0,
  zoomDelta: 0.5,
  zoomControl: false,
  attributionControl: false,
  // The town is painted again at each step, and cannot follow an animated zoom.
  zoomAnimation: false,
  // A click moves the phone.
  doubleClickZoom: false,
};
const FIT = { paddingTopLeft: [36, 32], paddingBottomRight: [36, 48], maxZoom: 17, animate: false };

/** Gives the Leaflet `map`, the ref that `attach`es it, and `fit`, which brings the sites and phone into view. */
export function useWorldMap() {
  const { phone, getState } = useSimulation();
  const { isDark } = useColors();
  const siteIds = useSimulationState(({ world }) => world.sites.map(({ id }) => id).join());
  const route = useSimulationState((state) => state.trip?.route);
  const [map, setMap] = useState(null);

  const attach = useCallback((element) => {
    const leaflet = L.map(element, OPTIONS);
    setMap(leaflet);
    return () => void leaflet.remove();
  }, []);

  const fit = useCallback(() => {
    const { world, trip } = getState();
    map?.fitBounds(
      [...world.sites.flatMap(extentOf), phone.getState().position, ...(trip?.route ?? [])],
      FIT,
    );
  }, [map, phone, getState]);

  useEffect(() => (map ? drawWorld(map, { dark: isDark }) : undefined), [map, isDark]);
  useEffect(fit, [fit, siteIds]);
  useEffect(() => {
    if (route && !map?.getBounds().contains(route)) fit();
  }, [map, route, fit]);
  useEffect(() => {
    const handlers = { resize: fit, click: ({ latlng }) => phone.moveTo(latlng) };
    map?.on(handlers);
    return () => void map?.off(handlers);
  }, [map, phone, fit]);

  return { map, attach, fit };
}
