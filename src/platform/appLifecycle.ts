import type { Unsubscribe } from './unsubscribe';

/**
 * Only iOS reports `inactive`: in the app switcher and under system prompts,
 * Face ID included. Android reports `background` while another activity, such
 * as a permission prompt or the photo picker, is in front.
 */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppLifecycleState;
  /** Calls `listener` on each change, not with the current value. */
  subscribe(listener: (state: AppLifecycleState) => void): Unsubscribe;
}
