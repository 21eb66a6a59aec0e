import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import ErrorBoundary from './components/states/ErrorBoundary';
import ThemeProvider from './components/ThemeProvider';
import { RuntimeContext } from './hooks/useRuntime';
import { useSessionRuntime } from './hooks/useSessionRuntime';
import RootNavigator from './navigation/RootNavigator';

const FONTS = { Fraunces_600SemiBold, ...Ionicons.font };

SplashScreen.preventAutoHideAsync();

/**
 * The entry point supplies everything that touches the device or a server:
 * - `firebase`: the result of `createFirebase`
 * - `adapters`: see `adapters/deviceAdapters.js`, plus `mediaStore` and `crashReporter`
 * - `config`: `{ functionsUrl, imageUrlPrefix, supportEmail, timeouts? }`
 */
export default function App({ firebase, adapters, config }) {
  const runtime = useSessionRuntime({ firebase, adapters, config });
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isSessionKnown = useStore(
    runtime.session,
    (state) => state.isAuthReady || state.userId !== null,
  );
  const isReady = isSessionKnown && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <QueryClientProvider client={runtime.queryClient}>
              <ThemeProvider>
                <StatusBar style="light" />
                <ErrorBoundary onError={adapters.crashReporter.reportError}>
                  <RootNavigator />
                </ErrorBoundary>
              </ThemeProvider>
            </QueryClientProvider>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
