import { distanceM, extentOf, formatCoordinates, formatLength, siteContains, ZOOM } from '@picket/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useSites } from '../../context/OrgDataContext';
import { corner, space, themedStyles, useColors } from '../../theme';
import { Icon, IconDisc, Stack, Touchable, Words } from '../ui';
import { pinMarker } from './Pin';
import { areaShape, discShape } from './shapes';
import StillMap from './StillMap';

const SURROUNDINGS_M = 110;
const NEARBY_M = 15_000;

const isNear = (site, point) =>
  siteContains(site, point) || extentOf(site).some((edge) => distanceM(edge, point) < NEARBY_M);

/** One position, with its accuracy and the sites around it. Without a map it shows the coordinates. */
export default function MiniMap({ point: { lat, lng }, accuracyM, tone = 'brand', icon, onPress, style }) {
  const styles = useStyles();
  const { tones } = useColors();
  const sites = useSites().items;

  const point = useMemo(() => ({ lat, lng }), [lat, lng]);
  const frame = useMemo(() => extentOf({ shape: 'circle', center: point, radiusM: SURROUNDINGS_M }), [point]);
  const shapes = useMemo(
    () => [
      ...sites.filter((site) => isNear(site, point)).map((site) => areaShape(site.id, site, tones.good.ink)),
      ...(accuracyM ? [discShape('accuracy', point, accuracyM, tones[tone].ink, 'faint')] : []),
    ],
    [sites, point, accuracyM, tones, tone],
  );

  const position = formatCoordinates(point);
  const Frame = onPress ? Touchable : View;
  const semantics = onPress
    ? { flat: true, onPress: () => onPress(), 'aria-label': 'Show on the map' }
    : { accessible: true, role: 'img', 'aria-label': `Map of ${position}` };
  return (
    <Frame style={[styles.frame, style]} {...semantics}>
      <StillMap
        points={frame}
        maxZoom={ZOOM.street}
        shapes={shapes}
        markers={[pinMarker({ id: 'place', point, tone, icon, size: icon ? 'usual' : 'dot' })]}
        fallback={
          <Stack grow gap="xs" align="center" justify="center">
            <IconDisc icon="location" tone={tone} />
            <Words variant="strong">{position}</Words>
            <Words variant="small" tone="muted">
              {accuracyM ? `Within ${formatLength(accuracyM)} · Map unavailable` : 'Map unavailable'}
            </Words>
          </Stack>
        }
      >
        {onPress && (
          <View style={styles.expand}>
            <Icon name="expand" size={16} tone="soft" />
          </View>
        )}
      </StillMap>
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    height: 180,
    overflow: 'hidden',
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  expand: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    padding: space.sm,
    borderRadius: corner.round,
    backgroundColor: colors.surface,
    boxShadow: colors.restingShadow,
  },
}));
