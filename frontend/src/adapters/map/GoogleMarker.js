import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { toCoordinate } from './conversions';

// A marker is a picture of its view. Taking it on every frame is costly, and taking it at once leaves it blank.
const DRAWN_AFTER_MS = 400;

function GoogleMarker({ marker: { point, width, height, view, label, onPress } }) {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toCoordinate(point)}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={!drawn}
      tappable={Boolean(onPress)}
      // Android gives every marker its taps. One with no use for them passes them on to the map.
      stopPropagation={Boolean(onPress)}
      accessibilityLabel={label}
      onPress={() => onPress?.()}
    >
      <View collapsable={false} style={{ width, height }}>
        {view}
      </View>
    </Marker>
  );
}

export default memo(GoogleMarker);
