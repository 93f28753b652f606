import { RetryingWorker } from './RetryingWorker';

let runTimesMs: number[];

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  runTimesMs = [];
});

afterEach(() => jest.useRealTimers());

async function failTask(): Promise<boolean> {
  runTimesMs.push(Date.now());
  throw new Error('The server is unreachable');
}

it('doubles the retry delay up to five minutes', async () => {
  new RetryingWorker(failTask, () => true).requestRun();

  await jest.advanceTimersByTimeAsync(1_200_000);

  expect(runTimesMs.map(timeMs => timeMs / 1_000)).toEqual([
    0, 1, 3, 7, 15, 31, 63, 127, 255, 511, 811, 1111,
  ]);
});

it('restarts the backoff when a run is requested', async () => {
  const worker = new RetryingWorker(failTask, () => true);
  worker.requestRun();
  await jest.advanceTimersByTimeAsync(4_000);

  worker.requestRun();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(runTimesMs).toEqual([0, 1_000, 3_000, 4_000, 5_000]);
});

it('coalesces the requests made during a run into one more run', async () => {
  const worker = new RetryingWorker(
    () => {
      runTimesMs.push(Date.now());
      return new Promise(resolve => setTimeout(() => resolve(true), 100));
    },
    () => true,
  );

  worker.requestRun();
  worker.requestRun();
  worker.requestRun();
  await jest.runAllTimersAsync();

  expect(runTimesMs).toEqual([0, 100]);
});

it('stops retrying once canRun is false', async () => {
  new RetryingWorker(failTask, () => Date.now() < 2_000).requestRun();

  await jest.runAllTimersAsync();

  expect(runTimesMs).toEqual([0, 1_000]);
});
