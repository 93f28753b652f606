import {
  test as baseTest,
  expect,
  type BrowserContext,
  type Request,
} from '@playwright/test';
import { LOOPBACK_HOST } from '../../../dev/ports';

interface Fixtures {
  /** Every request of the test's pages so far, aborted ones included. */
  recordedRequests: Request[];
}

/** Aborts requests that leave loopback. Returns a live list of the pages' uncaught errors. */
export async function guardContext(context: BrowserContext): Promise<Error[]> {
  const uncaughtErrors: Error[] = [];
  context.on('weberror', webError => uncaughtErrors.push(webError.error()));
  await context.route(
    url => url.protocol !== 'blob:' && url.hostname !== LOOPBACK_HOST,
    route => route.abort(),
  );
  return uncaughtErrors;
}

/** Fails a test whose page throws. */
export const test = baseTest.extend<Fixtures>({
  context: async ({ context }, provideFixture) => {
    const uncaughtErrors = await guardContext(context);
    await provideFixture(context);
    expect(uncaughtErrors).toEqual([]);
  },

  recordedRequests: async ({ context }, provideFixture) => {
    const requests: Request[] = [];
    context.on('request', request => requests.push(request));
    await provideFixture(requests);
  },
});

export { expect };
