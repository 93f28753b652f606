import type { SavedCard } from '@sorrel/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp, type RenderedApp } from './renderApp';
import { fillField, pressTab } from './signInActions';

export async function renderOrdersTab(
  options: Parameters<typeof renderApp>[0],
): Promise<RenderedApp> {
  const app = await renderApp(options);
  await pressTab('Orders');
  return app;
}

/** Unlike pressButton, this skips the 130 ms for which userEvent holds a press. */
export async function tapButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function selectRadio(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export function answerCheckInQuestions(): void {
  screen
    .getAllByRole('radio', { name: /: No$/ })
    .forEach(radio => fireEvent.press(radio));
}

/** Goes from the Orders tab to the loaded payment step of a reorder. */
export async function openReorderPayment(): Promise<void> {
  await tapButton('Reorder');
  fillField('Your current weight', '92,1');
  answerCheckInQuestions();
  await tapButton('Continue');
  await screen.findByRole('radio', { name: /12 Example Road/ });
  await tapButton('Continue');
  await screen.findByRole('button', { name: 'Pay £149.00' });
}

export async function payWithCard({ brand, last4 }: SavedCard): Promise<void> {
  await tapButton('Change card');
  await selectRadio(`${brand} ending ${last4}`);
  await tapButton(/^Pay £/);
}

export function findOrderConfirmation() {
  return screen.findByText('Thank you, your order is in');
}
