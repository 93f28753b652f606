import type { Page } from '@playwright/test';

declare global {
  interface Window {
    firestoreResponses: string[];
    signInReadCount: number;
  }
}

/** Copies Firestore's responses as they arrive, because Playwright cannot read an open stream. */
export async function installReadCounter(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const responses: string[] = [];
    const originalFetch = window.fetch;
    window.firestoreResponses = responses;
    window.fetch = async (...args) => {
      const response = await originalFetch(...args);
      if (response.url.includes('/Listen/channel')) {
        const index = responses.push('') - 1;
        const sink = new WritableStream<string>({
          write: chunk => {
            responses[index] += chunk;
          },
        });
        // The SDK ends a stream by aborting it, which rejects pipeTo.
        void Promise.allSettled([
          response
            .clone()
            .body?.pipeThrough(new TextDecoderStream())
            .pipeTo(sink),
        ]);
      }
      return response;
    };
  });
}

function countDocumentReads(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      window.firestoreResponses.join().match(/"documentChange"/g)?.length ?? 0,
  );
}

/** Records the reads that every page shares: the staff document and the navigation's counts. */
export async function recordSignInReads(page: Page): Promise<void> {
  await page.evaluate(
    documentCount => {
      const countRequests = performance
        .getEntriesByType('resource')
        .filter(entry => entry.name.includes(':runAggregationQuery'));
      window.signInReadCount = documentCount + countRequests.length;
    },
    await countDocumentReads(page),
  );
}

/** Returns the documents that Firestore sends during loadPage, plus the reads of signing in. */
export async function countPageReads(
  page: Page,
  loadPage: () => Promise<void>,
): Promise<number> {
  const startCount = await countDocumentReads(page);
  await loadPage();
  const endCount = await countDocumentReads(page);
  return (
    endCount - startCount + (await page.evaluate(() => window.signInReadCount))
  );
}
