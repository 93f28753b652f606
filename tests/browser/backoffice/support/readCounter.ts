import type { Page } from '@playwright/test';

declare global {
  interface Window {
    firestoreResponses: string[];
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

/** Returns the documents and counts that Firestore has sent since the page loaded. */
export function getReadCount(page: Page): Promise<number> {
  return page.evaluate(() => {
    const documents =
      window.firestoreResponses.join().match(/"documentChange"/g) ?? [];
    const counts = performance
      .getEntriesByType('resource')
      .filter(entry => entry.name.includes(':runAggregationQuery'));
    return documents.length + counts.length;
  });
}
