import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import type { FakePlatform } from '../../dev/fakes/fakePlatform';

/**
 * Presses `element` and flushes the microtasks that follow. userEvent.press
 * holds for 130 ms of real time, which becomes a long press on a loaded machine.
 */
export async function pressElement(element: ReactTestInstance): Promise<void> {
  await act(async () => {
    fireEvent.press(element);
  });
}

/** Waits until the button exists and is enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await pressElement(
    await screen.findByRole('button', { name, disabled: false }),
  );
}

/** On iOS, which Jest simulates, a tab has the button role. */
export function pressTab(name: string | RegExp): Promise<void> {
  return pressButton(name);
}

export async function selectRadio(name: string | RegExp): Promise<void> {
  await pressElement(await screen.findByRole('radio', { name }));
}

export function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function setOnline(
  { networkMonitor }: FakePlatform,
  isOnline: boolean,
): Promise<void> {
  await act(async () => networkMonitor.setOnline(isOnline));
}
