import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { RoundButton, Stack } from '../ui';

/** The round buttons down the side of a map. Children come last. */
export default function MapButtons({
  satellite,
  onSatellite,
  fitLabel,
  onFit,
  locating,
  onLocate,
  style,
  children,
}) {
  return (
    <Stack gap="sm" style={[styles.buttons, style]}>
      <RoundButton
        role="switch"
        aria-checked={satellite}
        kind={satellite ? 'primary' : 'floating'}
        icon={satellite ? 'earth' : 'earth-outline'}
        label="Satellite view"
        onPress={() => onSatellite(!satellite)}
      />
      {onFit && <RoundButton kind="floating" icon="scan-outline" label={fitLabel} onPress={onFit} />}
      <RoundButton
        kind="floating"
        icon="locate"
        label="Show where I am"
        disabled={locating}
        onPress={onLocate}
      />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: space.md, pointerEvents: 'box-none' },
});
