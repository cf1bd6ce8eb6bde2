import { formatCoordinates } from '@picket/core';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import MapFailure from '../map/MapFailure';
import { ActionButton, Icon, Row, Section } from '../ui';

/** Stands in for the map when it fails: the boundary's points, which can still be typed or walked. */
export default function PointList({ map, drawing, onTypeCoordinates, style }) {
  const { shape, vertices, center } = drawing.boundary;
  return (
    <ScrollView style={style} contentContainerStyle={styles.content}>
      <MapFailure map={map} message="You can still type coordinates or walk the fence." />
      {shape === 'circle' && center && (
        <Section>
          <Row label="Centre" detail={formatCoordinates(center)} onPress={onTypeCoordinates} />
        </Section>
      )}
      {shape === 'polygon' && vertices.length > 0 && (
        <Section>
          {vertices.map((point, index) => (
            <Row
              key={index}
              label={`Corner ${index + 1}`}
              detail={formatCoordinates(point)}
              trailing={
                <Icon name={index === drawing.chosen ? 'radio-button-on' : 'radio-button-off'} tone="brand" />
              }
              onPress={() => drawing.tapHandle({ kind: 'corner', index })}
            />
          ))}
        </Section>
      )}
      <ActionButton
        kind="outlined"
        icon="keypad-outline"
        label="Type coordinates"
        onPress={onTypeCoordinates}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, padding: space.lg, paddingTop: space.xs } });
