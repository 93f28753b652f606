import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { create } from 'zustand';
import { App } from '../../../App';
import type { AppServices } from '../../../src/config/appServices';

const useIsAppRunning = create<boolean>(() => true);

export function RestartableApp({
  services,
}: {
  services: AppServices;
}): ReactNode {
  return useIsAppRunning() && <App services={services} />;
}

/** Quits the app, runs `action` and launches the app again. */
export async function runWithAppClosed(
  action: () => Promise<void>,
): Promise<void> {
  flushSync(() => useIsAppRunning.setState(false));
  try {
    await action();
  } finally {
    useIsAppRunning.setState(true);
  }
}
