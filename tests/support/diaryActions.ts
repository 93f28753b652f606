import type { FoodEntry } from '@sorrel/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createFakePlatform,
  type FakePlatform,
} from '../../dev/fakes/fakePlatform';
import { renderApp } from './renderApp';
import {
  fillField,
  pressButton,
  pressElement,
  selectRadio,
} from './screenActions';
import { saveServerEntries } from './testDiary';
import { TEST_NOW_MS } from './testRecords';
import { createTestPatient } from './testUsers';

/** Opens Today at 08:00 on Monday 15 March 2027, for a patient who has `entries`. */
export async function openDiary(entries: FoodEntry[] = []) {
  const patient = await createTestPatient();
  await saveServerEntries(patient, entries);
  const platform = createFakePlatform();
  platform.clock.setNowMs(TEST_NOW_MS);
  await renderApp({ patient, platform });
  await screen.findByText('Monday 15 March');
  return { patient, platform };
}

export async function searchFood(query: string): Promise<void> {
  await pressButton('Add food');
  fillField('Search foods', query);
}

export async function enterGrams(text: string): Promise<void> {
  await selectRadio('Grams');
  fillField('Amount in grams', text);
}

/** Presses Scan and holds `code` in front of the camera for `frameCount` frames. */
export async function scanBarcode(
  { camera }: FakePlatform,
  code: string,
  { frameCount = 1 } = {},
): Promise<void> {
  await pressButton('Scan');
  await waitFor(() => expect(camera.isScanning()).toBe(true));
  await act(async () => {
    for (let index = 0; index < frameCount; index += 1) {
      camera.emitBarcode(code, code.length === 12 ? 'upc-a' : 'ean-13');
    }
  });
}

/** Finds the entry row on Today whose label starts with `prefix`. */
export function findEntry(prefix: string) {
  const escapedPrefix = prefix.replace(/[().]/g, '\\$&');
  return screen.findByLabelText(new RegExp(`^${escapedPrefix}.* g protein$`));
}

export async function pressFirstButton(label: string | RegExp): Promise<void> {
  const [button] = await screen.findAllByLabelText(label);
  await pressElement(button);
}
