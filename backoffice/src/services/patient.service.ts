import {
  accountSchema,
  eligibilitySchema,
  toSearchToken,
  type Account,
  type Eligibility,
} from '@sorrel/domain';
import {
  collection,
  doc,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import {
  observePage,
  type Cursor,
  type Page,
  type PageOptions,
} from './paging';
import {
  mapSubscription,
  observeConstant,
  observeDocument,
  switchSubscription,
  type Subscribe,
} from './subscription';

/** Below Firestore's limit of 30 values in an `in` filter. */
export const MAX_MATCHED_PATIENT_COUNT = 20;

export interface SearchPage<T> extends Page<T> {
  /** True when the search text matched more than MAX_MATCHED_PATIENT_COUNT patients. */
  hasUnsearchedPatients?: boolean;
}

export function observeAccount(
  firestore: Firestore,
  userId: string,
): Subscribe<Account | null> {
  return observeDocument(doc(firestore, 'accounts', userId), accountSchema);
}

export function observeEligibility(
  firestore: Firestore,
  userId: string,
): Subscribe<Eligibility | null> {
  return observeDocument(
    doc(firestore, 'eligibility', userId),
    eligibilitySchema,
  );
}

export function observeAccounts(
  firestore: Firestore,
  searchText: string,
  cursor: Cursor | null,
  pageSize?: number,
): Subscribe<Page<Account>> {
  const filters =
    searchText === ''
      ? []
      : [where('searchTokens', 'array-contains', toSearchToken(searchText))];
  return observePage(query(collection(firestore, 'accounts'), ...filters), {
    schema: accountSchema,
    sort: { field: 'name', direction: 'asc' },
    cursor,
    pageSize,
  });
}

/** Restricts baseQuery to the patients whose name or email matches searchText, unless it is empty. */
export function observePageByPatient<T>(
  baseQuery: Query,
  searchText: string,
  options: PageOptions<T>,
): Subscribe<SearchPage<T>> {
  if (searchText === '') {
    return observePage(baseQuery, options);
  }
  const subscribeToMatches = observeAccounts(
    baseQuery.firestore,
    searchText,
    null,
    MAX_MATCHED_PATIENT_COUNT,
  );
  return switchSubscription(
    subscribeToMatches,
    (matches): Subscribe<SearchPage<T>> => {
      const userIds = matches.items.map(account => account.userId);
      if (userIds.length === 0) {
        return observeConstant({ items: [], nextCursor: null });
      }
      return mapSubscription(
        observePage(query(baseQuery, where('userId', 'in', userIds)), options),
        page => ({
          ...page,
          hasUnsearchedPatients: matches.nextCursor !== null,
        }),
      );
    },
  );
}
