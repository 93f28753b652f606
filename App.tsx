import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ErrorBoundary } from './src/app/ErrorBoundary';
import { SessionSwitch } from './src/app/SessionSwitch';
import type { AppServices } from './src/config/appServices';
import { ServicesProvider } from './src/context/ServicesContext';
import { SessionProvider } from './src/context/SessionContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { useColorScheme } from './src/hooks/useColorScheme';
import { useFirestoreConnection } from './src/hooks/useFirestoreConnection';

export function App({ services }: { services: AppServices }): ReactNode {
  const { appearance, SafeAreaProvider } = services;
  const scheme = useColorScheme(appearance);
  useFirestoreConnection(services);

  return (
    <ServicesProvider services={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider scheme={scheme}>
              <StatusBar
                barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
              />
              <ErrorBoundary>
                <SessionProvider>
                  <SessionSwitch />
                </SessionProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}
