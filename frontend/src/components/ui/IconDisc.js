import { StyleSheet, View } from 'react-native';
import { corner, useColors } from '../../theme';
import Icon from './Icon';

export default function IconDisc({ icon, tone = 'brand', size = 44 }) {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: corner.round, alignItems: 'center', justifyContent: 'center' },
});
