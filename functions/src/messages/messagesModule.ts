import { onDocumentCreated } from 'firebase-functions/firestore';
import type { FunctionModule } from '../core/functionModule';
import { closeThread } from './closeThread';
import { markThreadRead } from './markThreadRead';
import { refreshThread } from './refreshThread';
import { sendStaffMessage } from './sendStaffMessage';

export const messagesModule: FunctionModule = {
  endpoints: [sendStaffMessage, markThreadRead, closeThread],
  createTriggers: ({ firestore }) => ({
    updateThread: onDocumentCreated(
      { document: 'threads/{userId}/messages/{messageId}', retry: true },
      event => refreshThread(firestore, event.params.userId),
    ),
  }),
};
