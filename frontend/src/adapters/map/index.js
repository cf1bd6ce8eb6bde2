import { Platform } from 'react-native';
import GoogleSurface from './GoogleSurface';

/**
 * The map is a thin surface: fitting, clustering and drawing are done above it, in components/map.
 *
 * `<Surface>` takes `initialCamera`, `height`, `satellite`, `dark`, `interactive`, and
 * - `shapes`: `{ key, kind: 'polygon' | 'line', points }` or `{ key, kind: 'circle', center, radiusM }`,
 *   with `stroke`, `strokeWidth` and `fill`. They let taps through.
 * - `markers`: `{ key, point, width, height, view, label?, onPress? }`. A view is drawn once, so
 *   its key changes with its look.
 * It calls `onLoad()`, `onTap(point)`, `onMoveStart()` and `onMoveEnd(camera)`. Its ref has `moveTo(camera)`.
 *
 * `available` is false in a build without a Maps key, where mounting the map can crash Android.
 * `survivesCovering` is false on Android, whose map loses track of its markers when another screen covers it.
 */
export const createMap = ({ available }) => ({
  available,
  survivesCovering: Platform.OS !== 'android',
  Surface: GoogleSurface,
});
