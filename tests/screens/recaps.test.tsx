import { screen } from '@testing-library/react-native';
import { renderProgress } from '../support/renderProgress';
import { pressButton } from '../support/screenActions';
import { createTestFoodEntry, createTestWeighIn } from '../support/testRecords';

it("summarizes last month's entries and weigh-ins in its recap", async () => {
  const foodEntries = ['2027-02-03', '2027-02-03', '2027-02-04'].map(date =>
    createTestFoodEntry({ date }),
  );
  const weighIns = [
    createTestWeighIn({ date: '2027-02-01', weightKg: 94.2 }),
    createTestWeighIn({ date: '2027-02-26', weightKg: 92.1 }),
  ];
  await renderProgress({ weighIns, foodEntries });

  await pressButton(/^Your February/);

  expect(await screen.findByText('2 days logged')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entries: 3, in 2 meals')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Protein: 16 g, per logged day'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Weight: −2.1 kg, 1 Feb to 26 Feb'),
  ).toBeOnTheScreen();
});

it('shows a badge in the recap of the month in which it was earned', async () => {
  await renderProgress({
    badges: [{ id: 'meals-50', earnedAt: Date.parse('2027-02-10T12:00Z') }],
  });

  await pressButton(/^Your February/);

  expect(await screen.findByText('50 meals')).toBeOnTheScreen();
});

it('skips months without data when opening the earlier recap', async () => {
  const weighIns = ['2026-11-05', '2027-03-01'].map(date =>
    createTestWeighIn({ date }),
  );
  await renderProgress({ weighIns });
  await pressButton(/^March so far/);

  await pressButton('Earlier recap');

  expect(
    await screen.findByRole('heading', { name: 'November' }),
  ).toBeOnTheScreen();
});
