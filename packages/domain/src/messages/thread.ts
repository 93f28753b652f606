import * as v from 'valibot';

/** The inbox summary at `threads/{userId}`, derived by the server. */
export const threadSchema = v.object({
  userId: v.string(),
  patientName: v.string(),
  lastMessageId: v.string(),
  lastMessageAt: v.number(),
  lastMessagePreview: v.string(),
  lastSender: v.picklist(['patient', 'pharmacy']),
  /** Arrival of the oldest unanswered message; `null` when there is none. */
  awaitingReplySince: v.nullable(v.number()),
  /** The newest message that staff marked as needing no reply. */
  closedMessageId: v.nullable(v.string()),
  staffUnreadCount: v.number(),
});

export type Thread = v.InferOutput<typeof threadSchema>;

const PREVIEW_MAX_LENGTH = 120;

/** Returns `body` on one line, truncated without splitting a surrogate pair. */
export function createMessagePreview(body: string): string {
  const codePoints = Array.from(body.replace(/\s+/g, ' ').trim());
  const preview = codePoints.slice(0, PREVIEW_MAX_LENGTH).join('');
  return codePoints.length > PREVIEW_MAX_LENGTH ? `${preview}…` : preview;
}
