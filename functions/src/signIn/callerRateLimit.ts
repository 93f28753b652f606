import { isIPv6 } from 'node:net';
import { CallableError, HOUR_MS } from '@sorrel/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { PublicContext } from '../core/endpoint';
import { hashText } from '../core/hashText';

// A mobile network puts many phones behind one IPv4 address.
const MAX_CALLS_PER_HOUR = { requestSignInCode: 60, verifySignInCode: 120 };

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

export type RateLimitedFunctionName = keyof typeof MAX_CALLS_PER_HOUR;

/** Returns the counter of ipAddress's network for the clock hour of nowMs. */
export function getCallCounter(
  firestore: Firestore,
  functionName: RateLimitedFunctionName,
  ipAddress: string,
  nowMs: number,
): DocumentReference {
  const hourIndex = Math.floor(nowMs / HOUR_MS);
  return firestore
    .collection('rateLimits')
    .doc(hashText(`${functionName} ${hourIndex} ${getNetworkId(ipAddress)}`));
}

/** Counts the call, and throws rate_limited if its network exceeded the limit. */
export async function enforceCallerRateLimit(
  { firestore, clock, ipAddress }: PublicContext,
  functionName: RateLimitedFunctionName,
): Promise<void> {
  const nowMs = clock.getNowMs();
  const counter = getCallCounter(firestore, functionName, ipAddress, nowMs);
  // Incrementing before reading needs no transaction: a race only overcounts.
  await counter.set(
    {
      callCount: FieldValue.increment(1),
      deleteAt: Timestamp.fromMillis(nowMs + HOUR_MS),
    },
    { merge: true },
  );
  const maxCallCount = MAX_CALLS_PER_HOUR[functionName];
  if ((await counter.get()).get('callCount') > maxCallCount) {
    throw new CallableError(
      'rate_limited',
      `${functionName} allows ${maxCallCount} calls an hour from one network`,
    );
  }
}

/** One IPv6 subscriber controls a whole /64, so the prefix identifies them. */
export function getNetworkId(ipAddress: string): string {
  const isIpv4Mapped = ipAddress.includes('.');
  if (!isIPv6(ipAddress) || isIpv4Mapped) {
    return ipAddress;
  }
  const [head = [], tail = []] = ipAddress
    .split('::')
    .map(part => part.split(':').filter(Boolean));
  const omittedGroups = Array(
    IPV6_GROUP_COUNT - head.length - tail.length,
  ).fill('0');
  return [...head, ...omittedGroups, ...tail]
    .slice(0, IPV6_PREFIX_GROUP_COUNT)
    .join(':');
}
