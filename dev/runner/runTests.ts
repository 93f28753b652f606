import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import { runSupervised, type Supervisor } from './Supervisor';
import {
  parseJestReport,
  parsePlaywrightReport,
  type TestCounts,
} from './testReports';
import { startTestServers } from './testServers';

const REPORT_DIRECTORY = resolve('build/test-reports');

// On two cores Jest defaults to one worker, which idles while it waits for the emulators.
const JEST_WORKER_COUNT = Math.max(2, Math.floor(availableParallelism() / 2));

interface TestRunResult extends TestCounts {
  exitCode: number;
}

async function runJest(
  supervisor: Supervisor,
  pathPatterns: string[],
): Promise<TestRunResult> {
  const reportPath = join(REPORT_DIRECTORY, 'jest.json');
  const exitCode = await supervisor.runProcess({
    name: 'jest',
    command: 'jest',
    args: [
      ...pathPatterns,
      `--maxWorkers=${JEST_WORKER_COUNT}`,
      '--workerIdleMemoryLimit=1500MB',
      '--passWithNoTests',
      '--json',
      `--outputFile=${reportPath}`,
    ],
    onLine: console.log,
  });
  return { exitCode, ...parseJestReport(readFileSync(reportPath, 'utf8')) };
}

async function runPlaywright(
  supervisor: Supervisor,
  pathPatterns: string[],
): Promise<TestRunResult> {
  const reportPath = join(REPORT_DIRECTORY, 'playwright.json');
  const exitCode = await supervisor.runProcess({
    name: 'playwright',
    command: 'playwright',
    args: [
      'test',
      ...pathPatterns,
      '--project=browser',
      '--pass-with-no-tests',
      '--reporter=list,json',
    ],
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
    onLine: console.log,
  });
  return {
    exitCode,
    ...parsePlaywrightReport(readFileSync(reportPath, 'utf8')),
  };
}

runSupervised(async supervisor => {
  const pathPatterns = process.argv.slice(2);
  await startTestServers(supervisor);
  rmSync(REPORT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(REPORT_DIRECTORY);

  const jestResult = await runJest(supervisor, pathPatterns);
  const browserResult = await runPlaywright(supervisor, pathPatterns);

  const passedCount = jestResult.passedCount + browserResult.passedCount;
  const failedCount = jestResult.failedCount + browserResult.failedCount;
  const isSuccess =
    passedCount > 0 &&
    jestResult.exitCode === 0 &&
    browserResult.exitCode === 0;
  await supervisor.exitWithCode(
    isSuccess ? 0 : 1,
    `${passedCount} passed, ${failedCount} failed`,
  );
});
