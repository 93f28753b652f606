import * as v from 'valibot';
import * as yup from 'yup';
import {
  defineCallable,
  documentIdSchema,
  emptyRequestSchema,
  emptyResponseSchema,
} from '../callables';

/**
 * Deletes the caller's account. Idempotent.
 * Refusals: unauthenticated, account_inactive, reauthentication_required.
 */
export const deleteAccountCallable = defineCallable({
  name: 'deleteAccount',
  requestSchema: emptyRequestSchema,
  responseSchema: emptyResponseSchema,
});

/** Public, because the phone that asks can no longer sign in. */
export const checkAccountDeletionCallable = defineCallable({
  name: 'checkAccountDeletion',
  requestSchema: yup.object({ userId: documentIdSchema }),
  responseSchema: v.object({ isDeleted: v.boolean() }),
});
