import type { PushType } from './push';
import type { ReminderType } from './reminder';

// Every text that can appear on a lock screen or in a mailbox is defined here.

export const PUSH_TITLE = 'Sorrel';

export const PUSH_TEMPLATES: Readonly<Record<PushType, string>> = {
  messageReceived: 'You have a new message',
  orderUpdated: "There's an update on your order",
  orderDispatched: 'Your order is on its way',
  orderDelivered: 'Your order has been delivered',
};

export const REMINDER_TEMPLATES: Readonly<Record<ReminderType, string>> = {
  orderOpens: 'Your next order is ready to place',
  reviewDone: 'Take a look at how your order is getting on',
};

export const EMAIL_TEMPLATES = {
  signInCode: {
    subject: 'Your Sorrel code',
    introduction: 'Enter this code in the Sorrel app:',
    closing:
      "It works once, for the next 10 minutes. Never share it with anyone. If you didn't ask for it, you can ignore this email.",
  },
} as const;

export function createSignInCodeEmail(code: string): {
  subject: string;
  text: string;
} {
  const { subject, introduction, closing } = EMAIL_TEMPLATES.signInCode;
  return { subject, text: [introduction, code, closing].join('\n\n') };
}
