import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import ActionButton from './ActionButton';
import IconDisc from './IconDisc';
import Stack from './Stack';
import Words from './Words';

/** Stands where content would: an icon, a sentence and what to do next. Children follow the `action`. */
export default function BlankSlate({ icon, tone, title, message, action, children }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.slate}
    >
      <IconDisc icon={icon} tone={tone} size={80} />
      <Stack gap="xs" style={styles.text}>
        <Words role="heading" aria-level={2} variant="title" center>
          {title}
        </Words>
        {message ? (
          <Words tone="muted" center>
            {message}
          </Words>
        ) : null}
      </Stack>
      <Stack gap="sm">
        {action && <ActionButton {...action} />}
        {children}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  slate: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xl },
  text: { width: '100%', maxWidth: 320 },
});
