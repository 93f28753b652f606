import {
  checkAccountDeletionCallable,
  deleteAccountCallable,
} from '@sorrel/domain';
import { onSchedule } from 'firebase-functions/scheduler';
import { definePublicEndpoint } from '../core/endpoint';
import type { FunctionModule } from '../core/functionModule';
import { deleteAccount } from './deleteAccount';
import { isAccountDeleted } from './deletedAccounts';
import { resumeAccountDeletions } from './resumeAccountDeletions';

// A diary of several years can take longer than the default 60 s to delete.
const DELETION_TIMEOUT_SECONDS = 540;

export const accountDeletionModule: FunctionModule = {
  endpoints: [
    // Not a patient endpoint, because it also accepts status "deleting".
    definePublicEndpoint(deleteAccountCallable, deleteAccount),
    definePublicEndpoint(
      checkAccountDeletionCallable,
      async ({ firestore }, { userId }) => ({
        isDeleted: await isAccountDeleted(firestore, userId),
      }),
    ),
  ],
  endpointOptions: {
    deleteAccount: { timeoutSeconds: DELETION_TIMEOUT_SECONDS },
  },
  createTriggers: (dependencies, entryOptions) => ({
    resumeAccountDeletions: onSchedule(
      {
        schedule: 'every 15 minutes',
        secrets: entryOptions.resumeAccountDeletions?.secrets ?? [],
        timeoutSeconds: DELETION_TIMEOUT_SECONDS,
      },
      () => resumeAccountDeletions(dependencies),
    ),
  }),
};
