import { ScrollView } from 'react-native';
import { corner, space, themedStyles } from '../../theme';
import ActionButton from './ActionButton';
import Overlay from './Overlay';
import Rise from './Rise';
import Stack from './Stack';
import Words from './Words';

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onAnswer,
}) {
  const styles = useStyles();
  return (
    <Overlay visible label={title} onClose={() => onAnswer(false)} style={styles.overlay}>
      <Rise style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <Words role="heading" aria-level={2} variant="title">
            {title}
          </Words>
          {message ? <Words tone="soft">{message}</Words> : null}
        </ScrollView>
        <Stack gap="sm">
          <ActionButton
            label={confirmLabel}
            kind={destructive ? 'destructive' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <ActionButton label={cancelLabel} kind="plain" onPress={() => onAnswer(false)} />
        </Stack>
      </Rise>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: space.xl,
    padding: space.xl,
    paddingBottom: space.md,
    borderRadius: corner.sheet,
    backgroundColor: colors.surface,
    boxShadow: colors.floatingShadow,
  },
  text: { gap: space.sm },
}));
