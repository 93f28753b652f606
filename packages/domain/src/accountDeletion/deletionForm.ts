import * as yup from 'yup';
import { passwordSchema, signInCodeSchema } from '../signIn';

export const DELETION_CONFIRMATION_WORD = 'DELETE';

/** "none" applies once the patient has re-authenticated. */
const REAUTHENTICATION_METHODS = ['password', 'code', 'none'] as const;

export const deletionFormSchema = yup.object({
  confirmation: yup
    .string()
    .defined()
    .trim()
    .uppercase()
    .matches(
      new RegExp(`^${DELETION_CONFIRMATION_WORD}$`),
      `Type ${DELETION_CONFIRMATION_WORD} to continue`,
    ),
  method: yup.string().required().oneOf(REAUTHENTICATION_METHODS),
  password: yup
    .string()
    .defined()
    .when('method', { is: 'password', then: () => passwordSchema }),
  code: yup
    .string()
    .defined()
    .when('method', { is: 'code', then: () => signInCodeSchema }),
});
export type DeletionForm = yup.InferType<typeof deletionFormSchema>;
