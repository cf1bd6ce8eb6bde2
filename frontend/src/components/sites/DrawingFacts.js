import { countOf, formatArea, formatLength, perimeterM, siteAreaM2 } from '@picket/core';
import { StyleSheet, View } from 'react-native';
import { Stack, Words } from '../ui';

const NOT_YET = '–';
// A corner placed from a rougher fix than this is worth moving by hand.
const GOOD_FIX_M = 20;

function describeInside(count) {
  if (count === null) return 'Nothing enclosed yet';
  return count === 0 ? 'No assets are inside' : `${countOf(count, 'asset is', 'assets are')} inside`;
}

/** The live measures of a boundary. Its height never changes, so the map above it stays still. */
export default function DrawingFacts({ boundary, facts: { problem, assetsInside }, fix }) {
  const measures = [
    boundary.shape === 'circle'
      ? ['Radius', formatLength(boundary.radiusM)]
      : ['Corners', String(boundary.vertices.length)],
    ['Area', problem ? NOT_YET : formatArea(siteAreaM2(boundary))],
    ['Perimeter', problem ? NOT_YET : formatLength(perimeterM(boundary))],
  ];
  return (
    <Stack gap="xs">
      <Stack row gap="sm">
        {measures.map(([label, value]) => (
          <View key={label} accessible testID={`measure-${label}`} style={styles.grow}>
            <Words variant="tiny" tone="muted" numberOfLines={1}>
              {label}
            </Words>
            <Words variant="heading" numberOfLines={1}>
              {value}
            </Words>
          </View>
        ))}
      </Stack>
      <Stack row gap="sm">
        <Words variant="small" tone="soft" numberOfLines={1} style={styles.grow}>
          {describeInside(assetsInside)}
        </Words>
        {fix?.accuracyM != null && (
          <Words variant="small" tone={fix.accuracyM > GOOD_FIX_M ? 'warn' : 'muted'} numberOfLines={1}>
            GPS ±{formatLength(fix.accuracyM)}
          </Words>
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
