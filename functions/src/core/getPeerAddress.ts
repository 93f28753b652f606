/**
 * Returns the last X-Forwarded-For entry, which Google's front end appends.
 * The client chooses every earlier entry, and therefore Express's request.ip.
 */
export function getPeerAddress(forwardedFor: string | undefined): string {
  return forwardedFor?.split(',').pop()?.trim() ?? 'unknown';
}
