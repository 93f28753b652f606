import {
  monthSummarySchema,
  summarizeMonth,
  type MonthSummary,
} from '@sorrel/domain';
import type { AccountStorage } from './AccountStorage';
import type { RecordTable } from './RecordTable';

function getSummaryName(month: string): string {
  return `summaries/${month}`;
}

/**
 * One summary per month of the diary, so that badges, recaps and the calendar
 * do not read entries. A stored summary is used only for a month whose entries
 * are not loaded and have no pending mutation.
 */
export class MonthSummaryStore {
  private readonly summariesByMonth = new Map<string, MonthSummary>();
  private snapshot: MonthSummary[] | null = null;

  constructor(
    private readonly storage: AccountStorage,
    private readonly entries: RecordTable<'foodEntries'>,
  ) {}

  /** Loads the entries of each month that has no usable stored summary. */
  async loadSummaries(): Promise<void> {
    const { confirmed, outbox } = this.entries;
    await confirmed.loadPartitions(
      outbox.listMutations().map(({ version }) => version.partition),
    );
    const { values } = await this.storage.readValues(
      this.listUnavailableMonths().map(getSummaryName),
      monthSummarySchema,
    );
    for (const summary of values.values()) {
      this.summariesByMonth.set(summary.month, summary);
    }
    await confirmed.loadPartitions(this.listUnavailableMonths());
  }

  /** Returns the months with entries, ascending, or null until loaded. */
  getSnapshot(): MonthSummary[] | null {
    if (!this.snapshot && this.listUnavailableMonths().length === 0) {
      this.snapshot = this.entries
        .listPartitions(null)
        .map(month => this.getSummary(month))
        .filter(summary => summary.entryCount > 0);
    }
    return this.snapshot;
  }

  /** Call after the entries of `months` change in memory. */
  invalidateMonths(months: readonly string[]): void {
    months.forEach(month => this.summariesByMonth.delete(month));
    this.snapshot = null;
  }

  /** Call after the confirmed entries of `months` change in storage. */
  storeSummaries(months: readonly string[]): Promise<void> {
    this.invalidateMonths(months);
    return this.storage.writeValues(
      new Map(
        months.map(month => [getSummaryName(month), this.getSummary(month)]),
      ),
    );
  }

  private getSummary(month: string): MonthSummary {
    const summary =
      this.summariesByMonth.get(month) ??
      summarizeMonth(month, this.entries.listRecords([month]));
    this.summariesByMonth.set(month, summary);
    return summary;
  }

  private listUnavailableMonths(): string[] {
    return this.entries.confirmed
      .listPartitions()
      .filter(
        month =>
          !this.summariesByMonth.has(month) &&
          !this.entries.confirmed.isLoaded(month),
      );
  }
}
