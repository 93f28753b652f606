import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactNode, type Ref } from 'react';
import { SheetProvider } from '../context/SheetContext';
import { useTheme } from '../context/ThemeContext';
import { ToastProvider } from '../context/ToastContext';
import { useHideSplashScreen } from '../hooks/useHideSplashScreen';
import type { RootStackParamList } from './routes';
import { useToastDismissal } from './useToastDismissal';

interface NavigationRootProps {
  ref?: Ref<NavigationContainerRef<RootStackParamList>>;
  children: ReactNode;
}

/** Hosts a navigator, with sheets and toasts drawn above it. */
export function NavigationRoot(props: NavigationRootProps): ReactNode {
  useHideSplashScreen();
  return (
    <ToastProvider>
      <SheetProvider>
        <AppNavigationContainer {...props} />
      </SheetProvider>
    </ToastProvider>
  );
}

function AppNavigationContainer({
  ref,
  children,
}: NavigationRootProps): ReactNode {
  const navigationTheme = useNavigationTheme();
  const handleStateChange = useToastDismissal();
  return (
    <NavigationContainer
      ref={ref}
      theme={navigationTheme}
      onStateChange={handleStateChange}
    >
      {children}
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.primary,
      },
    }),
    [scheme, colors],
  );
}
