import * as yup from 'yup';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const INCOMPLETE_CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from your email`;

export const signInCodeSchema = yup
  .string()
  .required(INCOMPLETE_CODE_MESSAGE)
  .matches(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    INCOMPLETE_CODE_MESSAGE,
  );

/**
 * Returns the code field's value after its text changed from `previousCode` to
 * `text`. A whole code pasted after typed digits replaces them.
 */
export function applyCodeInput(previousCode: string, text: string): string {
  const digits = text.replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode)
    ? digits.slice(previousCode.length)
    : '';
  const code =
    appendedDigits.length >= SIGN_IN_CODE_LENGTH ? appendedDigits : digits;
  return code.slice(0, SIGN_IN_CODE_LENGTH);
}
