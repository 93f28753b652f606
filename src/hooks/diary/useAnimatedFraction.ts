import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };

/** Starts at 0. Reanimated skips the animation when the OS reduces motion. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.value = withTiming(fraction, TIMING);
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
