import {
  createFakePlatform,
  type FakePlatform,
} from '../../dev/fakes/fakePlatform';
import { AppLock, getUnlockMethod } from './AppLock';

let platform: FakePlatform;

beforeEach(() => {
  platform = createFakePlatform();
  platform.clock.setNowMs(Date.parse('2027-03-15T08:00Z'));
});

async function startLock({ userId = 'alex', isFreshSignIn = false } = {}) {
  const lock = new AppLock(platform, { userId, isFreshSignIn });
  await new Promise<void>(resolve => {
    lock.store.subscribe(state => state.isInitialized && resolve());
    lock.startMonitoring();
  });
  return lock;
}

async function startUnlocked() {
  const lock = await startLock();
  await lock.authenticatePatient('Unlock');
  return lock;
}

function isLocked(lock: AppLock) {
  return !lock.store.getState().isAuthenticated;
}

function resumeAfter(durationMs: number) {
  platform.clock.advanceByMs(durationMs);
  platform.appLifecycle.setState('active');
}

describe('on resume', () => {
  it.each([
    [59_000, false],
    [60_000, true],
    [61_000, true],
    [-1, true],
  ])(
    'after %d ms in the background, isLocked is %s',
    async (durationMs, expected) => {
      const lock = await startUnlocked();

      platform.appLifecycle.setState('background');
      resumeAfter(durationMs);

      expect(isLocked(lock)).toBe(expected);
    },
  );

  it('locks in the same update that reports the app as active', async () => {
    const lock = await startUnlocked();
    platform.appLifecycle.setState('background');
    const states: unknown[] = [];
    lock.store.subscribe(state => states.push(state));

    resumeAfter(61_000);

    expect(states).toMatchObject([
      { isAppActive: true, isAuthenticated: false },
    ]);
  });

  it('does not count the time under a system prompt', async () => {
    const lock = await startUnlocked();

    platform.appLifecycle.setState('inactive');
    resumeAfter(120_000);

    expect(isLocked(lock)).toBe(false);
  });

  it('does not restart the timeout when the app passes through inactive', async () => {
    const lock = await startUnlocked();
    platform.appLifecycle.setState('background');
    platform.clock.advanceByMs(40_000);

    platform.appLifecycle.setState('inactive');
    platform.appLifecycle.setState('background');
    resumeAfter(40_000);

    expect(isLocked(lock)).toBe(true);
  });

  it('stays unlocked after a slow passcode entry in another activity', async () => {
    const lock = await startLock();
    const prompt = lock.authenticatePatient('Unlock');
    platform.appLifecycle.setState('background');
    platform.clock.advanceByMs(90_000);

    await prompt;
    resumeAfter(100);

    expect(isLocked(lock)).toBe(false);
  });
});

describe('at the start of a session', () => {
  it.each([
    { isFreshSignIn: false, canUsePasscode: true, expected: true },
    { isFreshSignIn: true, canUsePasscode: true, expected: true },
    { isFreshSignIn: false, canUsePasscode: false, expected: true },
    { isFreshSignIn: true, canUsePasscode: false, expected: false },
  ])(
    'without biometrics, isLocked follows %j',
    async ({ isFreshSignIn, canUsePasscode, expected }) => {
      platform.biometricAuthenticator.setCapabilities({
        biometryType: null,
        canUsePasscode,
      });

      expect(isLocked(await startLock({ isFreshSignIn }))).toBe(expected);
    },
  );

  it('applies requestUnlockOnSignIn to one sign-in', async () => {
    await (await startLock()).requestUnlockOnSignIn();

    expect(isLocked(await startLock({ isFreshSignIn: true }))).toBe(false);
    expect(isLocked(await startLock({ isFreshSignIn: true }))).toBe(true);
  });

  it('does not apply requestUnlockOnSignIn to another account', async () => {
    await (await startLock()).requestUnlockOnSignIn();

    const otherLock = await startLock({ userId: 'nina', isFreshSignIn: true });

    expect(isLocked(otherLock)).toBe(true);
  });
});

it.each([
  {
    result: 'failed',
    promptCount: 2,
    canUsePasscode: true,
    expected: 'biometrics',
  },
  {
    result: 'failed',
    promptCount: 3,
    canUsePasscode: true,
    expected: 'passcode',
  },
  {
    result: 'cancelled',
    promptCount: 3,
    canUsePasscode: true,
    expected: 'passcode',
  },
  {
    result: 'failed',
    promptCount: 3,
    canUsePasscode: false,
    expected: 'biometrics',
  },
] as const)(
  'selects $expected after $promptCount $result prompts when canUsePasscode is $canUsePasscode',
  async ({ result, promptCount, canUsePasscode, expected }) => {
    platform.biometricAuthenticator.setCapabilities({ canUsePasscode });
    platform.biometricAuthenticator.setBiometricResult(result);
    const lock = await startLock();

    for (let index = 0; index < promptCount; index += 1) {
      await lock.authenticatePatient('Unlock');
    }

    expect(getUnlockMethod(lock.store.getState())).toBe(expected);
  },
);
