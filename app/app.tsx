import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppLoader } from './app-loader';
import type { Dependencies } from './dependencies';
import { ErrorScreen } from './error-screen';

void SplashScreen.preventAutoHideAsync();

export function App({ dependencies }: { dependencies: Dependencies }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary FallbackComponent={ErrorScreen}>
          <AppLoader dependencies={dependencies} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
