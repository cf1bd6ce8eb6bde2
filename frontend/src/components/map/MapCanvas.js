import { cameraFitting, SECOND_MS } from '@picket/core';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAdapters } from '../../context/RuntimeContext';
import { themedStyles, useColors } from '../../theme';

// The map has no error event, so silence counts as failure. It stays mounted, and shows if it loads later.
const LOAD_WITHIN_MS = 8 * SECOND_MS;
const NONE = [];

function LoadedSurface({ map, onTap, ...surface }) {
  const { Surface } = useAdapters().map;
  const { view, goal, loaded, timedOut, setOff } = map;
  const handle = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const noteLoad = useCallback(() => setIsLoaded(true), []);

  useEffect(() => {
    if (isLoaded) return loaded();
    const timer = setTimeout(timedOut, LOAD_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, loaded, timedOut]);

  useEffect(() => {
    if (!isLoaded || !goal) return;
    handle.current.moveTo(cameraFitting(goal.points, view, goal));
    setOff();
  }, [isLoaded, goal, view, setOff]);

  return (
    <Surface
      ref={handle}
      initialCamera={view}
      height={view.height}
      onLoad={noteLoad}
      onTap={(point) => onTap?.(point)}
      onMoveStart={map.startedMoving}
      onMoveEnd={map.settled}
      {...surface}
    />
  );
}

/**
 * A map that fills its parent. `map` comes from `useMapView`, `opening` is `{ points, padding, maxZoom }`
 * for its first camera, and `fallback` covers it when it fails. Children lie over a working map.
 */
export default function MapCanvas({
  map,
  opening,
  fallback,
  shapes = NONE,
  markers = NONE,
  satellite = false,
  interactive = true,
  onTap,
  children,
}) {
  const styles = useStyles();
  const colors = useColors();
  const { survivesCovering } = useAdapters().map;
  const isFocused = useIsFocused();
  const isMounted = (isFocused || survivesCovering) && map.available && map.view;
  const failed = map.phase === 'failed';

  function measure({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) map.measured({ width, height }, opening);
  }

  return (
    <View onLayout={measure} style={styles.canvas}>
      <View aria-hidden={failed || !interactive} style={[styles.layer, !interactive && styles.untouchable]}>
        {isMounted && (
          <LoadedSurface
            // Android reads the colour scheme only when the map is made.
            key={`${map.attempt} ${colors.isDark}`}
            map={map}
            shapes={shapes}
            markers={markers}
            satellite={satellite}
            dark={colors.isDark}
            interactive={interactive}
            onTap={onTap}
          />
        )}
      </View>
      {satellite && isFocused && <StatusBar style="light" />}
      {map.phase === 'loading' && (
        <ActivityIndicator
          aria-label="Loading the map"
          color={colors.fill}
          style={[styles.layer, styles.untouchable]}
        />
      )}
      {failed ? <View style={[styles.layer, styles.fallback]}>{fallback}</View> : children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.sunken },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  untouchable: { pointerEvents: 'none' },
  fallback: { backgroundColor: colors.canvas },
}));
