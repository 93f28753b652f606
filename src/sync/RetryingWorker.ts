const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Resolves to true when done; false or a rejection schedules a retry. */
type Task = () => Promise<boolean>;

/** Runs one task at a time, with capped exponential backoff. */
export class RetryingWorker {
  private isRunning = false;
  private isRunRequested = false;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly task: Task,
    private readonly canRun: () => boolean,
  ) {}

  /** Runs the task now, or once more after the run in progress. */
  requestRun(): void {
    this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
    this.isRunRequested = true;
    if (!this.isRunning) {
      void this.runTask();
    }
  }

  cancelRetry(): void {
    clearTimeout(this.retryTimer);
  }

  private async runTask(): Promise<void> {
    this.cancelRetry();
    this.isRunRequested = false;
    if (!this.canRun()) {
      return;
    }
    this.isRunning = true;
    const isDone = await this.task().catch(() => false);
    this.isRunning = false;
    if (this.isRunRequested) {
      await this.runTask();
    } else if (!isDone && this.canRun()) {
      this.retryTimer = setTimeout(() => this.runTask(), this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }
}
