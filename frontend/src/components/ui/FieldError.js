import { StyleSheet } from 'react-native';
import Icon from './Icon';
import Stack from './Stack';
import Words from './Words';

export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <Stack row gap="xs" align="flex-start" role="alert">
      <Icon name="alert-circle" size={17} tone="bad" />
      <Words variant="small" tone="bad" style={styles.message}>
        {message}
      </Words>
    </Stack>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
