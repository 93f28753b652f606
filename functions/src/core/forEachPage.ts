import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

/** Visits every result of query, holding one page in memory at a time. */
export async function forEachPage<Model>(
  query: Query<Model>,
  visitPage: (documents: QueryDocumentSnapshot<Model>[]) => Promise<unknown>,
): Promise<void> {
  let pageQuery = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    await visitPage(docs);
    const cursor = docs[PAGE_SIZE - 1];
    if (cursor === undefined) {
      return;
    }
    pageQuery = pageQuery.startAfter(cursor);
  }
}
