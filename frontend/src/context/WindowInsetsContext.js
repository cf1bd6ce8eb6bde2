import { createContext, use } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

const WindowInsetsContext = createContext({ top: 0, right: 0, bottom: 0, left: 0 });

/** The safe area of the whole window, for overlays. A screen above the tab bar has no bottom inset of its own. */
export const useWindowInsets = () => use(WindowInsetsContext);

export function WindowInsetsProvider({ insets, children }) {
  const measured = useSafeAreaInsets();
  return (
    <WindowInsetsContext value={insets ?? measured}>
      <SafeAreaInsetsContext value={insets ?? measured}>{children}</SafeAreaInsetsContext>
    </WindowInsetsContext>
  );
}
