import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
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
