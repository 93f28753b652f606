import {
  DAY_MS,
  formatCount,
  formatDateWithYear,
  formatNumber,
  formatUkTime,
  getUkDate,
  HOUR_MS,
  MINUTE_MS,
  ORDER_KIND_LABELS,
  type Order,
} from '@sorrel/domain';

/** Firestore bills a count as one read for each 1,000 index entries. */
export const MAX_QUEUE_COUNT = 1000;

export function formatQueueCount(count: number): string {
  return count >= MAX_QUEUE_COUNT
    ? `${MAX_QUEUE_COUNT - 1}+`
    : formatNumber(count);
}

/** "12 min", "26 h" or "3 days" */
export function formatWaitTime(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return 'Just now';
  }
  if (durationMs < HOUR_MS) {
    return `${Math.floor(durationMs / MINUTE_MS)} min`;
  }
  if (durationMs < 3 * DAY_MS) {
    return `${Math.floor(durationMs / HOUR_MS)} h`;
  }
  return formatCount(Math.floor(durationMs / DAY_MS), 'day');
}

/** "8 Jan 2027, 19:12" in UK time. */
export function formatTimestamp(timestampMs: number): string {
  return `${formatDateWithYear(getUkDate(timestampMs))}, ${formatUkTime(timestampMs)}`;
}

export function getPatientName(order: Order): string {
  return order.patientName ?? 'Deleted account';
}

/** "SR-20431 · Treatment" */
export function formatOrderLabel(order: Order): string {
  return `${order.reference} · ${ORDER_KIND_LABELS[order.kind]}`;
}

/** "SR-20431 for Alex Morgan" */
export function formatOrderTitle(order: Order): string {
  return `${order.reference} for ${getPatientName(order)}`;
}
