import { act, renderHook } from '@testing-library/react-native';
import { useSelfTimer } from './useSelfTimer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderStartedTimer() {
  const onElapsed = jest.fn();
  const hook = renderHook(
    (isEnabled: boolean) => useSelfTimer(isEnabled, onElapsed),
    { initialProps: true },
  );
  act(() => hook.result.current.startTimer());
  return { ...hook, onElapsed };
}

function advanceSeconds(secondCount: number) {
  for (let index = 0; index < secondCount; index += 1) {
    act(() => jest.advanceTimersByTime(1000));
  }
}

it.each([
  [9, 0],
  [10, 1],
  [25, 1],
])(
  'after %d seconds has called onElapsed %d times',
  (secondCount, expectedCallCount) => {
    const { onElapsed } = renderStartedTimer();

    advanceSeconds(secondCount);

    expect(onElapsed).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it('stops after cancelTimer', () => {
  const { result, onElapsed } = renderStartedTimer();

  act(() => result.current.cancelTimer());
  advanceSeconds(10);

  expect(onElapsed).not.toHaveBeenCalled();
});

it('does not resume after being disabled', () => {
  const { rerender, onElapsed } = renderStartedTimer();

  rerender(false);
  rerender(true);
  advanceSeconds(10);

  expect(onElapsed).not.toHaveBeenCalled();
});
