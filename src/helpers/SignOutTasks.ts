import type { Unsubscribe } from '../platform/unsubscribe';
import { logFailure } from './logFailure';

const TASK_TIMEOUT_MS = 3000;

export type SignOutTask = () => Promise<void>;

/** The clean-up that features run when a session ends. */
export class SignOutTasks {
  private readonly tasks = new Set<SignOutTask>();

  addTask(task: SignOutTask): Unsubscribe {
    this.tasks.add(task);
    return () => {
      this.tasks.delete(task);
    };
  }

  /** A task that fails or exceeds TASK_TIMEOUT_MS does not stop the sign-out. */
  runTasks(): Promise<void> {
    const results = Array.from(this.tasks, task =>
      task().catch(error => logFailure('signOutTask', error)),
    );
    return new Promise(resolve => {
      const timeoutId = setTimeout(resolve, TASK_TIMEOUT_MS);
      Promise.all(results).then(() => {
        clearTimeout(timeoutId);
        resolve();
      });
    });
  }
}
