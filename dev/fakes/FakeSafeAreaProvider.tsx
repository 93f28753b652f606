import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';

const MIN_NOTCHED_PHONE_WIDTH = 360;
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Returns the insets of an iPhone 14, or of an iPhone SE in a narrow window. */
export function useFakeInsets(): EdgeInsets {
  const { width } = useWindowDimensions();
  return width < MIN_NOTCHED_PHONE_WIDTH
    ? SMALL_PHONE_INSETS
    : NOTCHED_PHONE_INSETS;
}

export function FakeSafeAreaProvider({
  children,
}: PropsWithChildren): ReactElement {
  const insets = useFakeInsets();
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
