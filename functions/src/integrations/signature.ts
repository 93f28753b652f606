import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '@sorrel/domain';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export type Integration = 'website' | 'carrier';

interface SignedMessage {
  /** Epoch seconds, as sent in the header. */
  timestamp: string;
  signature: string;
  body: Buffer | string;
}

export function createSignature(
  secret: string,
  timestamp: string,
  body: Buffer | string,
): string {
  // An unbound secret reads as "", with which anyone could sign.
  if (secret === '') {
    throw new Error('signing secret must not be empty');
  }
  return createHmac('sha256', secret)
    .update(`${timestamp}.`)
    .update(body)
    .digest('hex');
}

export function isSignatureValid(
  secret: string,
  { timestamp, signature, body }: SignedMessage,
  nowMs: number,
): boolean {
  const isRecent =
    Math.abs(nowMs - Number(timestamp) * 1000) <= MAX_CLOCK_SKEW_MS;
  const expected = Buffer.from(createSignature(secret, timestamp, body));
  const actual = Buffer.from(signature.toLowerCase());
  return (
    isRecent &&
    actual.length === expected.length &&
    timingSafeEqual(actual, expected)
  );
}
