import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Icon, Panel, Words } from '../ui';
import Monogram from './Monogram';

/** The person whom a page is about. */
export default function PersonPanel({ member, caption, onPress }) {
  return (
    <Panel onPress={onPress} style={styles.panel}>
      <Monogram large name={member.name} />
      <View style={styles.text}>
        <Words variant="heading" numberOfLines={2}>
          {member.name}
        </Words>
        <Words variant="small" tone="soft" numberOfLines={onPress ? 1 : undefined}>
          {member.email}
        </Words>
        <Words variant="small" tone="muted" numberOfLines={2}>
          {caption}
        </Words>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
