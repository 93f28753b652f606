import type { ReactNode } from 'react';
import {
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartTouchAreaProps {
  /** The text equivalent of the whole chart. */
  accessibilityLabel: string;
  /** The text equivalent of the selected point. */
  valueText: string;
  pointCount: number;
  selectedIndex: number;
  findPointIndex: (x: number) => number;
  onSelectIndex: (index: number) => void;
  onWidthChange: (width: number) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Selects a point by tap, horizontal drag or screen-reader adjustment. A
 * vertical drag fails both gestures and is left to the scroll view.
 */
export function ChartTouchArea({
  accessibilityLabel,
  valueText,
  pointCount,
  selectedIndex,
  findPointIndex,
  onSelectIndex,
  onWidthChange,
  style,
  children,
}: ChartTouchAreaProps): ReactNode {
  function selectIndex(index: number): void {
    onSelectIndex(Math.min(Math.max(index, 0), pointCount - 1));
  }

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    selectIndex(
      selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
    );
  }

  const panGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: event => selectIndex(findPointIndex(event.x)),
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: event => selectIndex(findPointIndex(event.x)),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={pointCount - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => onWidthChange(event.nativeEvent.layout.width)}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
