import { extentOf } from '@picket/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAssets, useSites } from '../../context/OrgDataContext';
import { useMapView } from '../../hooks/map/useMapView';
import { useOwnPosition } from '../../hooks/map/useOwnPosition';
import { usePins } from '../../hooks/map/usePins';
import { useBoundaryFacts } from '../../hooks/sites/useBoundaryFacts';
import { useDrawingCamera } from '../../hooks/sites/useDrawingCamera';
import { useDrawingLayers } from '../../hooks/sites/useDrawingLayers';
import { space, TOUCH_TARGET } from '../../theme';
import MapButtons from '../map/MapButtons';
import MapCanvas from '../map/MapCanvas';
import { RoundButton, Stack } from '../ui';
import CoordinatesSheet from './CoordinatesSheet';
import DrawingHint from './DrawingHint';
import DrawingPanel from './DrawingPanel';
import HandleTargets from './HandleTargets';
import PointList from './PointList';
import RadiusSheet from './RadiusSheet';

/** The full-screen map on which a `drawing` (from `useBoundaryDrawing`) is made. */
export default function BoundaryEditor({ drawing, siteId, onClose }) {
  const top = useSafeAreaInsets().top + space.md;
  const belowHint = top + TOUCH_TARGET + space.md;
  const [satellite, setSatellite] = useState(false);
  const [sheet, setSheet] = useState(null);
  const [refused, setRefused] = useState(null);

  const sites = useSites().items;
  const otherSites = useMemo(() => sites.filter(({ id }) => id !== siteId), [sites, siteId]);
  const pins = usePins(useAssets().items);
  const map = useMapView();
  const { fix, locate, locating } = useOwnPosition({ following: true });
  const camera = useDrawingCamera({ map, boundary: drawing.boundary, otherSites, fix, top: belowHint });
  const facts = useBoundaryFacts(drawing, { pins, otherSites });
  const layers = useDrawingLayers({ drawing, view: map.view, satellite, fix, pins, otherSites });

  async function placeHere() {
    const here = await locate({ precise: true });
    if (!here) return;
    drawing.place(here);
    camera.reveal([here]);
  }

  async function showMe() {
    const here = await locate();
    if (here) camera.jumpTo([here]);
  }

  const typeCoordinates = () => setSheet('coordinates');
  const closeSheet = () => setSheet(null);

  return (
    <View style={styles.editor}>
      <View onTouchStart={camera.noteTouch} style={styles.editor}>
        <MapCanvas
          map={map}
          opening={camera.opening}
          satellite={satellite}
          shapes={layers.shapes}
          markers={layers.markers}
          onTap={drawing.tapMap}
          fallback={
            <PointList
              map={map}
              drawing={drawing}
              onTypeCoordinates={typeCoordinates}
              style={{ marginTop: belowHint }}
            />
          }
        >
          {map.view && !map.moving && (
            <HandleTargets handles={layers.handles} view={map.view} drawing={drawing} />
          )}
          <MapButtons
            satellite={satellite}
            onSatellite={setSatellite}
            fitLabel="Show the whole boundary"
            onFit={camera.fit}
            locating={locating}
            onLocate={showMe}
            style={{ top: belowHint }}
          >
            <RoundButton
              kind="floating"
              icon="keypad-outline"
              label="Type coordinates"
              onPress={typeCoordinates}
            />
          </MapButtons>
        </MapCanvas>
      </View>
      <Stack row gap="sm" align="flex-start" style={[styles.topBar, { top }]}>
        <RoundButton kind="floating" icon="chevron-back" label="Back" onPress={onClose} />
        <DrawingHint
          boundary={drawing.shown}
          facts={facts}
          triedToFinish={refused === drawing.boundary}
          hasMap={map.phase !== 'failed'}
        />
      </Stack>
      <DrawingPanel
        drawing={drawing}
        facts={facts}
        fix={fix}
        locating={locating}
        onPlaceHere={placeHere}
        onTypeCoordinates={typeCoordinates}
        onTypeRadius={() => setSheet('radius')}
        onDone={() => (facts.problem ? setRefused(drawing.boundary) : onClose())}
      />
      {sheet === 'coordinates' && (
        <CoordinatesSheet
          drawing={drawing}
          onReveal={camera.reveal}
          onJump={map.phase === 'failed' ? undefined : camera.jumpTo}
          onClose={closeSheet}
        />
      )}
      {sheet === 'radius' && (
        <RadiusSheet
          radiusM={drawing.boundary.radiusM}
          onChange={(radiusM) => {
            drawing.setRadius(radiusM);
            camera.jumpTo(extentOf({ ...drawing.boundary, radiusM }));
          }}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  topBar: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'box-none' },
});
