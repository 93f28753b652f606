import * as v from 'valibot';

/** In UTF-16 code units, as String.length counts them. */
export const MESSAGE_MAX_LENGTH = 2000;

export const messageSchema = v.object({
  id: v.string(),
  /** The patient's uid, for either sender. */
  userId: v.string(),
  /** Equal to userId: a patient has one thread. */
  threadId: v.string(),
  sender: v.picklist(['patient', 'pharmacy']),
  /** null when sender is "patient". */
  senderRole: v.nullable(v.picklist(['pharmacist', 'assistant'])),
  body: v.string(),
  /** The sender's clock. A thread is ordered by its documents' syncedAt. */
  sentAt: v.number(),
  readAt: v.nullable(v.number()),
});
export type Message = v.InferOutput<typeof messageSchema>;
