import type { SavedCard } from '@sorrel/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, type RenderedApp } from './renderApp';
import { fillField, pressButton, pressTab, selectRadio } from './screenActions';

export async function renderOrdersTab(
  options: Parameters<typeof renderApp>[0],
): Promise<RenderedApp> {
  const app = await renderApp(options);
  await pressTab('Orders');
  return app;
}

export function answerCheckInQuestions(): void {
  screen
    .getAllByRole('radio', { name: /: No$/ })
    .forEach(radio => fireEvent.press(radio));
}

/** Goes from the Orders tab to the loaded payment step of a reorder. */
export async function openReorderPayment(): Promise<void> {
  await pressButton('Reorder');
  fillField('Your current weight', '92,1');
  answerCheckInQuestions();
  await pressButton('Continue');
  await screen.findByRole('radio', { name: /12 Example Road/ });
  await pressButton('Continue');
  await screen.findByRole('button', { name: 'Pay £149.00' });
}

export async function payWithCard({ brand, last4 }: SavedCard): Promise<void> {
  await pressButton('Change card');
  await selectRadio(`${brand} ending ${last4}`);
  await pressButton(/^Pay £/);
}

export function findOrderConfirmation() {
  return screen.findByText('Thank you, your order is in');
}
