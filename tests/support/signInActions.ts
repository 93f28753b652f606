import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** During a slow launch, userEvent.press can last 500 ms, which a tab treats as a long press. */
export async function pressTab(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function submitCredentials({
  email,
  password,
}: {
  email: string;
  password: string;
}): Promise<void> {
  fillField('Email', email);
  fillField('Password', password);
  await pressButton('Sign in');
}

/** The tab bar is on screen only while a patient is signed in. */
export function findTodayTab() {
  return screen.findByRole('button', { name: 'Today', selected: true });
}
