import { parseJestReport, parsePlaywrightReport } from './testReports';

it('counts a Jest file that fails to load as a failure', () => {
  const json = JSON.stringify({
    numPassedTests: 7,
    numFailedTests: 2,
    numRuntimeErrorTestSuites: 1,
  });

  expect(parseJestReport(json)).toEqual({ passedCount: 7, failedCount: 3 });
});

it('counts a Playwright error outside any test as a failure', () => {
  const json = JSON.stringify({
    errors: [{ message: 'SyntaxError' }],
    stats: { expected: 4, unexpected: 1 },
  });

  expect(parsePlaywrightReport(json)).toEqual({
    passedCount: 4,
    failedCount: 2,
  });
});
