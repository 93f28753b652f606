import { useMemo, type ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** The tab bar covers the bottom inset, so a tab's screens must not add it again. */
export function TabScreenLayout({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const tabInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={tabInsets}>{children}</SafeAreaInsetsContext>
  );
}
