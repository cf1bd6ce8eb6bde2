import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** In a screen of several steps, makes every way of going back lead to the step before. */
export function useStepBack(onBack) {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) =>
    BACK_ACTIONS.includes(action.type) ? onBack() : navigation.dispatch(action),
  );
}
