import {
  addDaysToDate,
  getLocalDate,
  listDates,
  type WeightSample,
} from '@sorrel/domain';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../src/platform/clock';
import type {
  DailySteps,
  HealthAccess,
  HealthStore,
  TimeRange,
} from '../../src/platform/healthStore';
import { isInRange, toTimeRange } from '../../src/platform/timeRange';
import { generateStepSamples, type StepSample } from './stepSamples';

interface FakeHealthState {
  status: HealthAccess['status'];
  promptResult: 'granted' | 'denied';
  canReadSteps: boolean;
  canReadWeight: boolean;
  generatedDayCount: number;
  stepSamples: StepSample[];
  weightSamples: WeightSample[];
}

function sumSteps(samples: StepSample[], range: TimeRange): number {
  return samples
    .filter(sample => isInRange(sample.recordedAt, range))
    .reduce((total, sample) => total + sample.steps, 0);
}

export class FakeHealthStore implements HealthStore {
  readonly displayName = 'Apple Health';
  readonly store = createStore<FakeHealthState>(() => ({
    status: 'denied',
    promptResult: 'granted',
    canReadSteps: true,
    canReadWeight: true,
    generatedDayCount: 0,
    stepSamples: [],
    weightSamples: [],
  }));
  settingsOpenCount = 0;

  constructor(private readonly clock: Clock) {}

  async getAccess(): Promise<HealthAccess> {
    const { status, canReadSteps, canReadWeight } = this.store.getState();
    return status === 'granted'
      ? { status, canReadSteps, canReadWeight }
      : { status };
  }

  async requestAccess(): Promise<HealthAccess> {
    const { status, promptResult } = this.store.getState();
    if (status === 'denied') {
      this.setStatus(promptResult);
    }
    return this.getAccess();
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async readDailySteps(
    startDate: string,
    endDate: string,
  ): Promise<DailySteps[]> {
    this.assertAccess('canReadSteps');
    const samples = this.listStepSamples();
    return listDates(startDate, endDate)
      .map(date => ({
        date,
        steps: sumSteps(samples, toTimeRange(date, date)),
      }))
      .filter(day => day.steps > 0);
  }

  async readStepCount(range: TimeRange): Promise<number> {
    this.assertAccess('canReadSteps');
    return sumSteps(this.listStepSamples(), range);
  }

  async readWeightSamples(range: TimeRange): Promise<WeightSample[]> {
    this.assertAccess('canReadWeight');
    const { weightSamples } = this.store.getState();
    return weightSamples
      .filter(sample => isInRange(sample.measuredAt, range))
      .sort((first, second) => first.measuredAt - second.measuredAt);
  }

  /** Simulates a change outside the app; `denied` revokes access. */
  setStatus(status: HealthAccess['status']): void {
    this.store.setState({ status });
  }

  setPromptResult(promptResult: 'granted' | 'denied'): void {
    this.store.setState({ promptResult });
  }

  /** Simulates a grant that covers only one of the two types. */
  setReadableTypes(types: {
    canReadSteps: boolean;
    canReadWeight: boolean;
  }): void {
    this.store.setState(types);
  }

  setStepSamples(stepSamples: StepSample[]): void {
    this.store.setState({ stepSamples, generatedDayCount: 0 });
  }

  addStepSample(sample: StepSample): void {
    this.store.setState(({ stepSamples }) => ({
      stepSamples: [...stepSamples, sample],
    }));
  }

  setWeightSamples(weightSamples: WeightSample[]): void {
    this.store.setState({ weightSamples });
  }

  /** Generates steps for the `dayCount` days up to the clock's current time. */
  generateSteps(dayCount: number): void {
    this.store.setState({ generatedDayCount: dayCount });
  }

  private listStepSamples(): StepSample[] {
    const { stepSamples, generatedDayCount } = this.store.getState();
    const nowMs = this.clock.getNowMs();
    const today = getLocalDate(nowMs);
    const firstDate = addDaysToDate(today, 1 - generatedDayCount);
    const generatedSamples = listDates(firstDate, today)
      .flatMap(generateStepSamples)
      .filter(sample => sample.recordedAt <= nowMs);
    return [...generatedSamples, ...stepSamples];
  }

  // Health Connect rejects a read without permission; HealthKit returns nothing.
  private assertAccess(permission: 'canReadSteps' | 'canReadWeight'): void {
    const state = this.store.getState();
    if (state.status !== 'granted' || !state[permission]) {
      throw new Error(`read requires ${permission}, status is ${state.status}`);
    }
  }
}
