import { flushSync } from 'react-dom';
import type { FakePlatform } from '../../fakes/fakePlatform';

/** Leaves the app, applies `change` and resumes, as a visit to the OS settings does. */
export function runWhileInBackground(
  { appLifecycle }: FakePlatform,
  change: () => void,
): void {
  // Without flushSync, React batches both states and never renders the first.
  flushSync(() => appLifecycle.setState('background'));
  change();
  appLifecycle.setState('active');
}
