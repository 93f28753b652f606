import { MEALS } from '@sorrel/domain';
import { screen } from '@testing-library/react-native';
import { pressFirstButton } from '../support/diaryActions';
import {
  openHabits,
  openHabitsTab,
  repeatYesterdaysBreakfast,
} from '../support/habitActions';
import {
  fillField,
  pressButton,
  pressTab,
  selectRadio,
} from '../support/screenActions';
import {
  createEarlierBreakfasts,
  FIRST_MEAL_BADGE,
} from '../support/testHabits';
import { createTestFoodEntry } from '../support/testRecords';

async function logChicken(meal: string): Promise<void> {
  await pressButton(`Add food to ${meal}`);
  fillField('Search foods', '100g chicken breast');
  await pressFirstButton('Add Chicken breast, 100 g');
  await pressButton('Done');
}

async function deleteEntries(entryCount: number): Promise<void> {
  for (let index = 0; index < entryCount; index += 1) {
    await pressFirstButton(/^Porridge oats, 100 g.* g protein$/);
    await pressButton('Delete entry');
  }
}

it('acceptance 4: three meals with 20 g of protein add one day without a tick', async () => {
  await openHabits();
  await pressButton('Choose focus');
  await selectRadio(/^Protein every meal/);
  await screen.findByText('0 of 5 days');

  await pressTab('Today');
  await logChicken('breakfast');
  await logChicken('lunch');
  await logChicken('dinner');
  await openHabitsTab();

  expect(screen.getByText('1 of 5 days')).toBeVisible();
  expect(screen.getByText('3/21 meals with protein')).toBeVisible();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('acceptance 5: the 10-meal badge remains after 5 entries are deleted', async () => {
  const laterMeals = MEALS.filter(meal => meal !== 'breakfast').map(meal =>
    createTestFoodEntry({ meal }),
  );
  await openHabits({
    entries: [...createEarlierBreakfasts(6), ...laterMeals],
    badges: [FIRST_MEAL_BADGE],
  });
  await repeatYesterdaysBreakfast();
  await screen.findByText('10 meals');

  await deleteEntries(4);
  await pressButton('Choose a day');
  await pressButton(/^Sunday 14 March/);
  await deleteEntries(1);
  await openHabitsTab();

  expect(await screen.findByText('5 of 50')).toBeVisible();
  expect(screen.getByLabelText(/^10 meals badge, earned/)).toBeVisible();
});
