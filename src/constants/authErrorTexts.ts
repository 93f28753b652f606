import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@sorrel/domain';
import type { AuthErrorReason } from '../services/authError';

interface AuthErrorText {
  title: string;
  message: string;
}

const WRONG_CREDENTIALS = 'Wrong email or password';
const NO_ACCOUNT = 'No account — start on our website';

export const AUTH_ERROR_TEXTS: Record<AuthErrorReason, AuthErrorText> = {
  wrong_password: {
    title: WRONG_CREDENTIALS,
    message: 'Check them and try again, or ask for a code.',
  },
  invalid_credential: { title: WRONG_CREDENTIALS, message: NO_ACCOUNT },
  no_account: {
    title: NO_ACCOUNT,
    message: 'Your account is created with your first order.',
  },
  staff_account: {
    title: 'This app is for patients',
    message: 'Pharmacy team members sign in to the back office.',
  },
  account_disabled: {
    title: 'This account is on hold',
    message: 'Please contact the pharmacy through our website.',
  },
  code_incorrect: {
    title: "That code isn't right",
    message: 'Check the newest email from us and try again.',
  },
  code_expired: {
    title: 'That code has expired',
    message: `A code works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Ask for a new one.`,
  },
  code_attempts_exceeded: {
    title: 'Too many attempts',
    message: 'That code no longer works. Ask for a new one.',
  },
  daily_limit: {
    title: 'No more codes for today',
    message: 'Use your password, or try again tomorrow.',
  },
  rate_limited: {
    title: 'Too many attempts',
    message: 'Please wait a while and try again.',
  },
  reauthentication_required: {
    title: "Please confirm it's you again",
    message: 'It has been a while since you last did.',
  },
  unreachable: {
    title: "We couldn't reach Sorrel",
    message: 'Check your connection and try again.',
  },
  unknown: { title: 'Something went wrong', message: 'Please try again.' },
};
