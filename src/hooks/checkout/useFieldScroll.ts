import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

interface FieldScroll {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Call from the onLayout of a direct child of the scroll view. */
  recordLayout: (sectionName: string, event: LayoutChangeEvent) => void;
  scrollToField: (fieldPath: string) => void;
}

/** A field path such as "sideEffects.details" starts with its section's name. */
function getSectionName(fieldPath: string): string {
  return fieldPath.replace(/\..*/, '');
}

/** Scrolls to initialFieldPath as soon as its section has a layout. */
export function useFieldScroll(initialFieldPath?: string): FieldScroll {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [sectionOffsets] = useState(() => new Map<string, number>());

  function scrollToField(fieldPath: string): void {
    scrollViewRef.current?.scrollTo({
      y: sectionOffsets.get(getSectionName(fieldPath)) ?? 0,
    });
  }

  function recordLayout(sectionName: string, event: LayoutChangeEvent): void {
    const isFirstLayout = !sectionOffsets.has(sectionName);
    sectionOffsets.set(sectionName, event.nativeEvent.layout.y);
    if (
      isFirstLayout &&
      initialFieldPath &&
      getSectionName(initialFieldPath) === sectionName
    ) {
      // The native scroll view has its content size one frame after this event.
      requestAnimationFrame(() => scrollToField(initialFieldPath));
    }
  }

  return { scrollViewRef, recordLayout, scrollToField };
}
