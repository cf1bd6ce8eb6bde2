import { StyleSheet } from 'react-native';
import { Icon, Stack, Words } from '../ui';

export default function FactLine({ icon, tone = 'muted', children }) {
  return (
    <Stack row gap="sm">
      <Icon name={icon} size={16} tone={tone} />
      <Words variant="small" tone={tone} style={styles.text}>
        {children}
      </Words>
    </Stack>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
