import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../src/platform/clock';

interface FakeClockState {
  /** `null` while the clock runs at system time plus `offsetMs`. */
  frozenAtMs: number | null;
  offsetMs: number;
}

export class FakeClock implements Clock {
  readonly store = createStore<FakeClockState>(() => ({
    frozenAtMs: null,
    offsetMs: 0,
  }));

  /** Follows the system time unless `frozenAtMs` is given. */
  constructor(frozenAtMs: number | null = null) {
    this.store.setState({ frozenAtMs });
  }

  getNowMs = (): number => {
    const { frozenAtMs, offsetMs } = this.store.getState();
    return frozenAtMs ?? Date.now() + offsetMs;
  };

  /** Freezes the clock at `nowMs`. */
  setNowMs(nowMs: number): void {
    this.store.setState({ frozenAtMs: nowMs });
  }

  /** Sets the clock to `nowMs` and keeps it running. */
  runFromMs(nowMs: number): void {
    this.store.setState({ frozenAtMs: null, offsetMs: nowMs - Date.now() });
  }

  advanceByMs(durationMs: number): void {
    this.store.setState(({ frozenAtMs, offsetMs }) =>
      frozenAtMs === null
        ? { offsetMs: offsetMs + durationMs }
        : { frozenAtMs: frozenAtMs + durationMs },
    );
  }

  resetToSystemTime(): void {
    this.store.setState({ frozenAtMs: null, offsetMs: 0 });
  }
}
