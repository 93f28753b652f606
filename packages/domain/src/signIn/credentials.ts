import * as yup from 'yup';

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email address like alex@example.com';

export const emailSchema = yup
  .string()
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
