import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../context/FeedbackContext';

const DISCARD = {
  title: 'Discard changes?',
  message: "What you changed here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Asks before the user leaves a screen with unsaved work, by any button or gesture. */
export function useLeaveGuard(unsaved, wording) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirm({ ...DISCARD, ...wording })) navigation.dispatch(data.action);
  });
}
