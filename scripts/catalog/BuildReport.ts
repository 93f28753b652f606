/** Counts what the build did to source rows, by reason. */
export class BuildReport {
  private readonly countsByReason = new Map<string, number>();

  countRow(reason: string): void {
    this.countsByReason.set(reason, this.getCount(reason) + 1);
  }

  getCount(reason: string): number {
    return this.countsByReason.get(reason) ?? 0;
  }

  formatCounts(): string {
    return [...this.countsByReason.keys()]
      .sort()
      .map(reason => `${String(this.getCount(reason)).padStart(8)}  ${reason}`)
      .join('\n');
  }
}
