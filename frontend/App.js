import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CrashGuard from './src/components/shell/CrashGuard';
import { FeedbackProvider } from './src/context/FeedbackContext';
import { RuntimeContext } from './src/context/RuntimeContext';
import { SessionProvider } from './src/context/SessionContext';
import { WindowInsetsProvider } from './src/context/WindowInsetsContext';
import AppNavigator from './src/navigation/AppNavigator';

/** The entry hands in all that touches the outside. `insets` replaces the measured safe area. */
export default function App({ firebase, adapters, scanner, insets }) {
  const runtime = useMemo(() => ({ firebase, adapters, scanner }), [firebase, adapters, scanner]);
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <WindowInsetsProvider insets={insets}>
            <StatusBar style="auto" />
            <CrashGuard>
              <FeedbackProvider>
                <SessionProvider>
                  <AppNavigator />
                </SessionProvider>
              </FeedbackProvider>
            </CrashGuard>
          </WindowInsetsProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
