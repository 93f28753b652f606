import * as yup from 'yup';

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email address like alex@example.com';

/** Keyboards curl apostrophes, and copied text can carry invisible marks. */
function cleanTypedAddress(value: unknown): unknown {
  return typeof value === 'string'
    ? value.replace(/[‘’]/g, "'").replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    : value;
}

export const emailSchema = yup
  .string()
  .transform(cleanTypedAddress)
  .trim()
  .lowercase()
  .required('Enter your email address')
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .email(INVALID_EMAIL_MESSAGE)
  // email() accepts a domain without a dot.
  .matches(/@.+\./, {
    message: INVALID_EMAIL_MESSAGE,
    excludeEmptyString: true,
  });

export const passwordSchema = yup.string().required('Enter your password');

export const emailInputSchema = yup.object({ email: emailSchema });
export type EmailInput = yup.InferType<typeof emailInputSchema>;

export const credentialsSchema = yup.object({
  email: emailSchema,
  password: passwordSchema,
});
export type Credentials = yup.InferType<typeof credentialsSchema>;
