import * as v from 'valibot';

export interface TestCounts {
  passedCount: number;
  failedCount: number;
}

const jestReportSchema = v.object({
  numPassedTests: v.number(),
  numFailedTests: v.number(),
  numRuntimeErrorTestSuites: v.number(),
});

const playwrightReportSchema = v.object({
  errors: v.array(v.unknown()),
  stats: v.object({ expected: v.number(), unexpected: v.number() }),
});

/** A test file that fails to load counts as one failure. */
export function parseJestReport(json: string): TestCounts {
  const report = v.parse(jestReportSchema, JSON.parse(json));
  return {
    passedCount: report.numPassedTests,
    failedCount: report.numFailedTests + report.numRuntimeErrorTestSuites,
  };
}

/** An error outside any test counts as one failure. */
export function parsePlaywrightReport(json: string): TestCounts {
  const { errors, stats } = v.parse(playwrightReportSchema, JSON.parse(json));
  return {
    passedCount: stats.expected,
    failedCount: stats.unexpected + errors.length,
  };
}
