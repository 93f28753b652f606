import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ErrorBoundary } from './src/app/ErrorBoundary';
import { SessionSwitch } from './src/app/SessionSwitch';
import type { AppServices } from './src/config/appServices';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { SessionProvider } from './src/context/SessionContext';
import { useFirestoreConnection } from './src/hooks/useFirestoreConnection';

export function App({ services }: { services: AppServices }): ReactNode {
  const { SafeAreaProvider } = services;
  useFirestoreConnection(services);

  return (
    <ServicesProvider services={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppearanceProvider>
              <ErrorBoundary>
                <SessionProvider>
                  <SessionSwitch />
                </SessionProvider>
              </ErrorBoundary>
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}
