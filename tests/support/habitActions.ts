import { screen, waitFor } from '@testing-library/react-native';
import {
  createFakePlatform,
  type FakePlatform,
} from '../../dev/fakes/fakePlatform';
import { renderApp } from './renderApp';
import { pressButton, pressElement, pressTab } from './screenActions';
import {
  createPatientWithHabits,
  listServerIds,
  type HabitRecords,
} from './testHabits';
import { TEST_NOW_MS } from './testRecords';
import type { TestUser } from './testUsers';

export async function openHabitsTab(): Promise<void> {
  await pressTab('Habits');
  await screen.findByText(/yours to keep/);
  await screen.findByText('Choose focus');
}

/** Signs `patient` in on a newly installed phone and opens the Habits tab. */
export async function openHabitsOnNewPhone(
  patient: TestUser,
  nowMs = TEST_NOW_MS,
): Promise<FakePlatform> {
  const platform = createFakePlatform();
  platform.clock.setNowMs(nowMs);
  await renderApp({ patient, platform });
  await openHabitsTab();
  return platform;
}

export async function openHabits(
  records: HabitRecords = {},
  nowMs = TEST_NOW_MS,
) {
  const patient = await createPatientWithHabits(records);
  return { patient, platform: await openHabitsOnNewPhone(patient, nowMs) };
}

export async function pressCheckbox(name: string): Promise<void> {
  await pressElement(await screen.findByRole('checkbox', { name }));
}

export async function repeatYesterdaysBreakfast(): Promise<void> {
  await pressTab('Today');
  await pressButton(/^Same as yesterday for breakfast/);
}

export function waitForServerIds(
  patient: TestUser,
  type: 'badges' | 'habitTicks',
  expectedIds: string[],
): Promise<void> {
  return waitFor(async () =>
    expect(await listServerIds(patient, type)).toEqual(expectedIds),
  );
}
