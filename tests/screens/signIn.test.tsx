import { act, screen } from '@testing-library/react-native';
import { EMULATOR_PROJECT_ID } from '../../dev/emulatorProject';
import { readPorts } from '../../dev/nodeEnvironment';
import { getLoopbackUrl } from '../../dev/ports';
import { renderApp, TEST_WEBSITE_URL } from '../support/renderApp';
import { fillField, pressButton, pressElement } from '../support/screenActions';
import { findTodayTab, submitCredentials } from '../support/signInActions';
import {
  createTestPatient,
  createTestStaff,
  createTestUser,
} from '../support/testUsers';

const NO_ACCOUNT = 'No account — start on our website';
const AUTH_EMULATOR_URL = `${getLoopbackUrl(readPorts().auth)}/emulator/v1/projects/${EMULATOR_PROJECT_ID}`;

async function requestPasswordReset(email: string) {
  fillField('Email', email);
  await pressButton(/Forgotten it/);
  await pressButton('Send reset link');
}

async function listAuthEmails(): Promise<unknown> {
  return (await fetch(`${AUTH_EMULATOR_URL}/oobCodes`)).json();
}

async function setEnumerationProtection(isEnabled: boolean) {
  await fetch(`${AUTH_EMULATOR_URL}/config`, {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      emailPrivacyConfig: { enableImprovedEmailPrivacy: isEnabled },
    }),
  });
}

describe('password sign-in', () => {
  it('opens Today for an address typed with capitals and spaces', async () => {
    const { email, password } = await createTestPatient();
    await renderApp();

    await submitCredentials({ email: ` ${email.toUpperCase()} `, password });
    await pressButton('Skip introduction');

    expect(await findTodayTab()).toBeOnTheScreen();
  });

  it('names each empty field', async () => {
    await renderApp();

    await pressButton('Sign in');

    expect(
      await screen.findByText('Enter your email address'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  it('reports a wrong password', async () => {
    const { email } = await createTestPatient();
    await renderApp();

    await submitCredentials({ email, password: 'wrong-password' });

    expect(
      await screen.findByText('Wrong email or password'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(NO_ACCOUNT)).toBeNull();
  });

  it('reports an unknown address', async () => {
    await renderApp();

    await submitCredentials({
      email: 'unknown@example.com',
      password: 'any-password',
    });

    expect(await screen.findByText(NO_ACCOUNT)).toBeOnTheScreen();
  });

  it.each([
    [
      'a staff member',
      () => createTestStaff('pharmacist'),
      'This app is for patients',
    ],
    ['a user without an account', () => createTestUser('Sam Lee'), NO_ACCOUNT],
  ])('refuses and signs out %s', async (_name, createUser, expectedText) => {
    const login = await createUser();
    const { services } = await renderApp();

    await submitCredentials(login);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(services.firebase.auth.currentUser).toBeNull();
  });

  it('keeps the form while offline', async () => {
    const { platform } = await renderApp();
    fillField('Email', 'alex@example.com');

    act(() => platform.networkMonitor.setOnline(false));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'alex@example.com',
    );
  });

  it('opens the website for a new patient', async () => {
    const { platform } = await renderApp();

    await pressElement(
      screen.getByRole('link', { name: 'Start on our website' }),
    );

    expect(platform.linkOpener.openedUrls).toEqual([TEST_WEBSITE_URL]);
  });
});

// The setting applies to the whole emulator. Only this file asserts that one of
// the two texts is absent, so test files that run in parallel pass either way.
describe('with email enumeration protection, as in production', () => {
  beforeAll(() => setEnumerationProtection(true));
  afterAll(() => setEnumerationProtection(false));

  it.each([
    ['a wrong password', { password: 'wrong-password' }],
    ['an unknown address', { email: 'unknown@example.com' }],
  ])('shows both texts for %s', async (_name, overrides) => {
    const patient = await createTestPatient();
    await renderApp();

    await submitCredentials({ ...patient, ...overrides });

    expect(
      await screen.findByText('Wrong email or password'),
    ).toBeOnTheScreen();
    expect(screen.getByText(NO_ACCOUNT)).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  it('sends a reset link to the address typed on the sign-in form', async () => {
    const { email } = await createTestPatient();
    await renderApp();

    await requestPasswordReset(email);
    await screen.findByText('Check your email');

    expect(await listAuthEmails()).toEqual({
      oobCodes: expect.arrayContaining([
        expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
      ]),
    });
  });

  it('shows the same confirmation for an unknown address', async () => {
    await renderApp();

    await requestPasswordReset('unknown@example.com');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });
});
