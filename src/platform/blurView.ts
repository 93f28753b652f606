import type { ComponentType, ReactNode } from 'react';

export interface BlurViewProps {
  isBlurred: boolean;
  children: ReactNode;
}

/**
 * Fills its parent and makes `children` unreadable while `isBlurred`, without
 * remounting them. It does not cover a native modal, which has its own window.
 */
export type BlurView = ComponentType<BlurViewProps>;
