import type { WeightSample } from '@sorrel/domain';

/**
 * - `unsupported`: the device has no health store.
 * - `notInstalled`: Health Connect needs installing or updating.
 * - `denied`: access was never requested, refused or revoked.
 */
export type HealthAccess =
  | { status: 'unsupported' | 'notInstalled' | 'denied' }
  | { status: 'granted'; canReadSteps: boolean; canReadWeight: boolean };

/** `startMs` is inclusive and `endMs`, which must be later, is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface DailySteps {
  /** The phone's calendar date, `YYYY-MM-DD`. */
  date: string;
  steps: number;
}

export interface HealthStore {
  readonly displayName: 'Apple Health' | 'Health Connect';
  /**
   * Never prompts. HealthKit hides whether read access was granted, so on iOS
   * a type is readable only when it has at least one sample.
   */
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** Opens the screen that changes access, or the install page. */
  openSettings(): Promise<void>;
  /**
   * Totals for the inclusive `YYYY-MM-DD` range, oldest first, deduplicated
   * across phone and watch. Days without steps are omitted.
   */
  readDailySteps(startDate: string, endDate: string): Promise<DailySteps[]>;
  /** The total in `range`, deduplicated across phone and watch. */
  readStepCount(range: TimeRange): Promise<number>;
  /** Oldest first. */
  readWeightSamples(range: TimeRange): Promise<WeightSample[]>;
}
