import { useMemo } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import CrashGuard from '../components/shell/CrashGuard';
import { useWindowInsets } from '../context/WindowInsetsContext';

export default function ScreenFrame({ navigation, options, children }) {
  const window = useWindowInsets();
  // The tab bar takes the bottom inset, except on screens that hide it.
  const insets = useMemo(
    () => (options.fullScreen ? window : { ...window, bottom: 0 }),
    [options.fullScreen, window],
  );
  const isPushed = navigation.getState().index > 0;
  return (
    <SafeAreaInsetsContext value={insets}>
      <CrashGuard onBack={isPushed ? navigation.goBack : undefined}>{children}</CrashGuard>
    </SafeAreaInsetsContext>
  );
}
