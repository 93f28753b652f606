import type { ReactNode } from 'react';
import { CardSkeleton } from '../CardSkeleton';

export function FocusCardSkeleton(): ReactNode {
  return (
    <CardSkeleton accessibilityLabel="Loading your focus" contentHeight={196} />
  );
}
