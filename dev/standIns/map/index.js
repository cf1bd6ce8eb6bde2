import { useStore } from 'zustand';
import LeafletSurface from './LeafletSurface.js';

/** The map surface on Leaflet. While the phone's `mapFails` is set, it never loads. */
export function createMapStandIn(phone) {
  function Surface(props) {
    const fails = useStore(phone, (state) => state.mapFails);
    return fails ? null : <LeafletSurface {...props} />;
  }
  return { available: true, survivesCovering: true, Surface };
}
