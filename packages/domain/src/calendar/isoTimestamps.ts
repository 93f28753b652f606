import { parseISO } from 'date-fns/parseISO';

/** Accepts the offsets "Z", "+01:00" and "+0100"; no offset means local time. */
export function parseIsoTimestampMs(text: string): number {
  return parseISO(text).getTime();
}

export function formatIsoTimestamp(timestampMs: number): string {
  return new Date(timestampMs).toISOString();
}
