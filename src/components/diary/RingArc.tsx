import type { ReactNode } from 'react';
import Animated, {
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

export const RING_VIEWBOX_SIZE = 76;
export const RING_CIRCLE_PROPS = {
  cx: 38,
  cy: 38,
  r: 33.5,
  strokeWidth: 8,
  fill: 'none',
};

const CIRCUMFERENCE = 2 * Math.PI * RING_CIRCLE_PROPS.r;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingArcProps {
  /** 1 is one revolution. */
  fraction: SharedValue<number>;
  /** The arc draws the part of fraction from revolutionIndex to revolutionIndex + 1. */
  revolutionIndex?: number;
  color: string;
}

export function RingArc({
  fraction,
  revolutionIndex = 0,
  color,
}: RingArcProps): ReactNode {
  const animatedProps = useAnimatedProps(() => {
    const length = Math.min(Math.max(fraction.value - revolutionIndex, 0), 1);
    // A round cap would draw a dot at length 0.
    return {
      strokeDashoffset: CIRCUMFERENCE * (1 - length),
      strokeOpacity: length > 0 ? 1 : 0,
    };
  });
  return (
    <AnimatedCircle
      {...RING_CIRCLE_PROPS}
      stroke={color}
      strokeLinecap="round"
      strokeDasharray={CIRCUMFERENCE}
      animatedProps={animatedProps}
    />
  );
}
