import { formatLength } from '@picket/core';
import { View } from 'react-native';
import { corner, themedStyles } from '../../theme';
import { Icon, Words } from '../ui';

function Knob({ solid, faint, icon, text }) {
  const styles = useStyles();
  const tone = solid ? 'onFill' : 'brand';
  return (
    <View aria-hidden style={[styles.knob, solid && styles.solid, faint && styles.faint]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      {text && (
        <Words variant="tiny" tone={tone} allowFontScaling={false}>
          {text}
        </Words>
      )}
    </View>
  );
}

function lookOf({ kind, index }, { radiusM, chosen, crowded }) {
  if (kind === 'midpoint') return { size: 18, faint: true, icon: 'add' };
  if (kind === 'center') return { size: 28, solid: true, icon: 'move' };
  if (kind === 'edge') return { size: 28, width: 64, text: formatLength(radiusM) };
  if (index === chosen) return { size: 34, solid: true, text: String(index + 1) };
  return crowded ? { size: 12 } : { size: 26, text: String(index + 1) };
}

/** A handle as the map draws it. `HandleTargets` takes its touches. */
export function handleMarker(handle, state) {
  const { size, width = size, ...knob } = lookOf(handle, state);
  const key = `${handle.kind} ${handle.index} ${size} ${knob.text}`;
  return { key, point: handle.point, width, height: size, view: <Knob {...knob} /> };
}

const useStyles = themedStyles((colors) => ({
  knob: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.surface,
  },
  solid: { borderColor: colors.onFill, backgroundColor: colors.fill },
  faint: { borderWidth: 1, borderColor: colors.outline },
}));
