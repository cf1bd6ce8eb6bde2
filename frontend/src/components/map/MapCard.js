import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { ActionButton, RoundButton, Stack, Words } from '../ui';

/** The layout of a card on the map. `secondary` and `primary` are the props of its two buttons. */
export default function MapCard({ disc, title, subtitle, secondary, primary, onClose, children }) {
  return (
    <>
      <Stack row align="flex-start">
        {disc}
        <View style={styles.titles}>
          <Words role="heading" aria-level={2} variant="heading" numberOfLines={2}>
            {title}
          </Words>
          {subtitle}
        </View>
        <RoundButton icon="close" label="Close" onPress={onClose} style={styles.close} />
      </Stack>
      {children}
      <Stack row gap="sm">
        <ActionButton kind="tinted" style={styles.secondary} {...secondary} />
        <ActionButton style={styles.primary} {...primary} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, alignSelf: 'center' },
  close: { marginHorizontal: -space.sm },
  secondary: { flex: 2 },
  primary: { flex: 3 },
});
