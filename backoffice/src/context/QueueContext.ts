import { createContext } from 'react';

interface Queue {
  /** Opens the item after the selected one, or the queue's start page when none is left. */
  openNextItem: () => void;
}

/** Null outside a queue, for example on an order opened from All orders. */
export const QueueContext = createContext<Queue | null>(null);
