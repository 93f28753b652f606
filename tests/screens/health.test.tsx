import { act, screen } from '@testing-library/react-native';
import type { FakePlatform } from '../../dev/fakes/fakePlatform';
import { renderProgress } from '../support/renderProgress';
import { pressButton, pressTab } from '../support/screenActions';
import { TEST_NOW_MS } from '../support/testRecords';

let platform: FakePlatform;

beforeEach(async () => {
  ({ platform } = await renderProgress());
  platform.healthStore.setStepSamples([
    { recordedAt: TEST_NOW_MS, steps: 6420 },
  ]);
});

async function connectHealthStore() {
  await pressButton('Connect');
  await pressButton('Continue');
}

async function resumeApp() {
  await act(async () => platform.appLifecycle.setState('background'));
  await act(async () => platform.appLifecycle.setState('active'));
}

it('explains where the data goes before the system prompt', async () => {
  await pressButton('Connect');

  expect(screen.getByText('Steps stay on this phone')).toBeOnTheScreen();
  expect(screen.getByText('Weight is saved to your account')).toBeOnTheScreen();
  expect(await platform.healthStore.getAccess()).toEqual({ status: 'denied' });
});

it("shows today's steps on Today after connecting", async () => {
  await connectHealthStore();

  await pressTab('Today');

  expect(await screen.findByText('6,420 steps')).toBeOnTheScreen();
});

it('imports a new weight sample on returning to the foreground', async () => {
  await connectHealthStore();
  await screen.findByText('Today · 6,420 steps');
  platform.healthStore.setWeightSamples([
    { id: 'sample-1', measuredAt: TEST_NOW_MS, weightKg: 88.89 },
  ]);

  await resumeApp();

  expect(
    await screen.findByLabelText('Weight chart, 1 weigh-in: 88.9 kg on 15 Mar'),
  ).toBeOnTheScreen();
});

it("links to the health store's settings after a refusal", async () => {
  platform.healthStore.setPromptResult('denied');
  await connectHealthStore();

  await pressButton('Open Apple Health');

  expect(platform.healthStore.settingsOpenCount).toBe(1);
});

it.each([
  ['denied', 'Access was turned off'],
  ['notInstalled', 'Apple Health is needed'],
] as const)(
  'shows the Connect prompt when access becomes %s',
  async (status, expectedTitle) => {
    await connectHealthStore();
    await screen.findByText('Steps, past 30 days');
    platform.healthStore.setStatus(status);

    await resumeApp();

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Connect' })).toBeOnTheScreen();
  },
);

it('keeps the Connect prompt when the grant excludes steps', async () => {
  platform.healthStore.setReadableTypes({
    canReadSteps: false,
    canReadWeight: true,
  });

  await connectHealthStore();

  expect(
    await screen.findByRole('button', { name: 'Connect' }),
  ).toBeOnTheScreen();
  expect(screen.getByText("Steps aren't shared")).toBeOnTheScreen();
});
