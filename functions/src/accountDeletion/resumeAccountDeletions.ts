import { MINUTE_MS } from '@sorrel/domain';
import * as logger from 'firebase-functions/logger';
import { getAccounts } from '../core/collections';
import { forEachPage } from '../core/forEachPage';
import type { ServerDependencies } from '../dependencies';
import { eraseAccount } from './eraseAccount';

/** Longer than deleteAccount's timeout, so that its run has ended. */
const MIN_DELETION_AGE_MS = 10 * MINUTE_MS;

/** Completes the interrupted deletions that no patient has retried. */
export async function resumeAccountDeletions(
  dependencies: ServerDependencies,
): Promise<void> {
  const { firestore, clock } = dependencies;
  const stalledAccounts = getAccounts(firestore).where(
    'deletionStartedAt',
    '<=',
    clock.getNowMs() - MIN_DELETION_AGE_MS,
  );
  await forEachPage(stalledAccounts, async documents => {
    for (const document of documents) {
      await eraseAccount(dependencies, document.data()).catch(error =>
        logger.error(`eraseAccount failed for userId ${document.id}`, error),
      );
    }
  });
}
