import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from './screenActions';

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
