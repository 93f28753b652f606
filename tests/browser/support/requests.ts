import { unescape } from 'node:querystring';
import type { Page, Request } from '@playwright/test';
import { expect } from './fixtures';
import { addWeighIn } from './progress';

/** Returns the URL, content type and body of each request, except the preview's own source files. */
export function listRequestTexts(requests: Request[]): string[] {
  return requests
    .filter(request => request.resourceType() !== 'script')
    .map(request =>
      unescape(
        [
          request.url(),
          request.headers()['content-type'],
          request.postData(),
        ].join(' '),
      ),
    );
}

/** Shows that the outbox has been pushed, and that the recorder sees request bodies. */
export async function expectWeighInUpload(page: Page, requests: Request[]) {
  await addWeighIn(page, '87.65');
  await expect
    .poll(() => listRequestTexts(requests).join('\n'))
    .toContain('"weightKg":{"doubleValue":87.65}');
}

export function findRequests(requests: Request[], pattern: RegExp) {
  return listRequestTexts(requests).filter(text => pattern.test(text));
}
