import { createWeeklyFocus } from '@sorrel/domain';
import { screen } from '@testing-library/react-native';
import { healthKitStore } from '../../src/platform/native/healthKitStore';
import { openHabits } from '../support/habitActions';
import { pressButton, pressTab } from '../support/screenActions';

type Callback = (error: null, result: unknown) => void;

jest.mock('react-native-health', () => ({
  Constants: jest.requireActual('react-native-health').Constants,
  isAvailable: (callback: Callback) => callback(null, true),
  initHealthKit: (_options: object, callback: Callback) => callback(null, true),
  getDailyStepCountSamples: (_options: object, callback: Callback) =>
    callback(null, []),
  getWeightSamples: (_options: object, callback: Callback) =>
    callback(null, []),
}));

describe('when HealthKit authorises and returns no samples', () => {
  beforeEach(async () => {
    const { platform } = await openHabits({
      focusRecords: [createWeeklyFocus('afterMealWalk', '2027-03-15')],
    });
    // Replaces the fake's methods with those of the real adapter.
    Object.assign(platform.healthStore, healthKitStore);
    await pressButton('Connect to count steps');
    await pressButton('Continue');
    await screen.findByText('No access yet');
    await pressButton('Not now');
  });

  it('keeps the walk goal manual', () => {
    expect(screen.getByRole('checkbox', { name: 'Monday' })).toBeVisible();
  });

  it('shows the Connect prompt on Progress', async () => {
    await pressTab('Progress');
    await screen.findByRole('button', { name: 'Add photo' });

    expect(
      await screen.findByRole('button', { name: 'Connect' }),
    ).toBeOnTheScreen();
  });
});
