import * as yup from 'yup';
import {
  defineCallable,
  documentIdSchema,
  emptyResponseSchema,
} from '../callables';
import { messageBodySchema } from './messageBody';

/**
 * Replies to a thread or starts one. A retry must reuse `messageId`.
 * Refusals: thread_changed.
 */
export const sendStaffMessageCallable = defineCallable({
  name: 'sendStaffMessage',
  requestSchema: yup
    .object({
      userId: documentIdSchema,
      messageId: documentIdSchema,
      /** The newest message on the sender's screen, or null for none. */
      lastMessageId: documentIdSchema.nullable(),
      body: messageBodySchema,
    })
    .required(),
  responseSchema: emptyResponseSchema,
});

/** Sets `readAt` on the patient's unread messages. */
export const markThreadReadCallable = defineCallable({
  name: 'markThreadRead',
  requestSchema: yup.object({ userId: documentIdSchema }).required(),
  responseSchema: emptyResponseSchema,
});

/**
 * Records that the messages up to `lastMessageId` need no reply. A message
 * that arrived after it keeps the thread unanswered.
 */
export const closeThreadCallable = defineCallable({
  name: 'closeThread',
  requestSchema: yup
    .object({ userId: documentIdSchema, lastMessageId: documentIdSchema })
    .required(),
  responseSchema: emptyResponseSchema,
});
