import { fromScreen } from '@picket/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createMap } from '../../src/adapters/map';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  ...Object.fromEntries(['Marker', 'Polygon', 'Polyline', 'Circle'].map((name) => [name, name])),
  PROVIDER_GOOGLE: 'google',
}));
jest.useFakeTimers();

const { Surface } = createMap({ available: true });
const CAMERA = { center: { lat: 60, lng: 179.5 }, zoom: 5.5 };
const [A, B, C, D] = [
  [0, 0],
  [0, 1],
  [1, 1],
  [2, 1],
].map(([lat, lng]) => ({ lat, lng }));

const surface = (props) => (
  <Surface initialCamera={CAMERA} height={700} shapes={[]} markers={[]} {...props} />
);
const markersNamed = (...labels) =>
  labels.map((label) => ({ key: label, label, point: A, width: 9, height: 9 }));
const native = (type) => screen.UNSAFE_getAllByType(type);

test('a region gives back the camera that shows it', () => {
  const onMoveEnd = jest.fn();
  render(surface({ onMoveEnd }));
  const [north, south] = [0, 700].map(
    (y) => fromScreen({ ...CAMERA, width: 400, height: 700 }, { x: 200, y }).lat,
  );
  const region = { latitude: (north + south) / 2, longitude: 179.5, latitudeDelta: north - south };
  fireEvent(native('MapView')[0], 'regionChangeComplete', { ...region, latitudeDelta: 0 });
  fireEvent(native('MapView')[0], 'regionChangeComplete', region);
  const near = (value) => expect.closeTo(value, 6);
  expect(onMoveEnd.mock.calls).toEqual([[{ center: { lat: near(60), lng: near(179.5) }, zoom: near(5.5) }]]);
});

test('a tap on a named place counts as a tap on the ground', () => {
  const onTap = jest.fn();
  render(surface({ onTap }));
  fireEvent(native('MapView')[0], 'poiClick', { nativeEvent: { coordinate: { latitude: 2, longitude: 1 } } });
  expect(onTap).toHaveBeenCalledWith(D);
});

test('only a marker with a use for a tap keeps it from the map', () => {
  const [dot, pin] = markersNamed('dot', 'pin');
  render(surface({ markers: [dot, { ...pin, onPress: jest.fn() }] }));
  expect(native('Marker').map(({ props }) => props.stopPropagation)).toEqual([false, true]);
});

test('new markers are only ever added last, as Android needs', () => {
  render(surface({ markers: markersNamed('a', 'b', 'c') }));
  screen.rerender(surface({ markers: markersNamed('new', 'c', 'a') }));
  expect(native('Marker').map(({ props }) => props.accessibilityLabel)).toEqual(['a', 'c', 'new']);
});

test('a marker stops following its view once it is drawn', () => {
  render(surface({ markers: markersNamed('a') }));
  expect(native('Marker')[0].props.tracksViewChanges).toBe(true);
  act(() => jest.runAllTimers());
  expect(native('Marker')[0].props.tracksViewChanges).toBe(false);
});

test('a polygon is made anew only when a corner moves, and only on iOS', () => {
  const drawing = (points, fill) => surface({ shapes: [{ key: 'site', kind: 'polygon', points, fill }] });
  render(drawing([A, B, C], 'green'));
  const [first] = native('Polygon');
  screen.rerender(drawing([A, B, C], 'red'));
  expect(native('Polygon')[0] === first).toBe(true);
  screen.rerender(drawing([A, B, D], 'red'));
  expect(native('Polygon')[0] === first).toBe(Platform.OS !== 'ios');
});
