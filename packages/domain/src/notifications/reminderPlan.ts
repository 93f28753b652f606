import { getUkTimestampMs, HOUR_MS } from '../calendar';
import type { Eligibility, Order } from '../orders';
import type { Profile } from '../records';
import type { Reminder } from './reminder';
import { REMINDER_TEMPLATES } from './templates';

const ORDER_OPENS_HOUR = 8;
const REVIEW_DONE_DELAY_MS = 24 * HOUR_MS;

export interface ReminderInputs {
  eligibility: Pick<Eligibility, 'nextOrderOpensOn'> | null;
  /** Must include every order whose status is "in_review". */
  orders: readonly Pick<Order, 'id' | 'kind' | 'status' | 'paidAt'>[];
}

type ReminderSettings = Pick<
  Profile,
  'remindersEnabled' | 'orderOpensReminderEnabled' | 'reviewDoneReminderEnabled'
>;

/** Returns every reminder that should be scheduled at nowMs. */
export function planReminders(
  inputs: ReminderInputs,
  settings: ReminderSettings,
  nowMs: number,
): Reminder[] {
  if (!settings.remindersEnabled) {
    return [];
  }
  return [
    ...(settings.orderOpensReminderEnabled ? planOrderOpens(inputs) : []),
    ...(settings.reviewDoneReminderEnabled ? planReviewDone(inputs) : []),
  ].filter(reminder => reminder.fireAt > nowMs);
}

function planOrderOpens({ eligibility, orders }: ReminderInputs): Reminder[] {
  const opensOn = eligibility?.nextOrderOpensOn ?? null;
  const hasReordered = orders.some(
    order => order.kind === 'treatment' && order.status === 'in_review',
  );
  if (opensOn === null || hasReordered) {
    return [];
  }
  return [
    {
      id: 'orderOpens',
      type: 'orderOpens',
      fireAt: getUkTimestampMs(opensOn, ORDER_OPENS_HOUR),
      text: REMINDER_TEMPLATES.orderOpens,
    },
  ];
}

function planReviewDone({ orders }: ReminderInputs): Reminder[] {
  return orders.flatMap(({ id, status, paidAt }) => {
    if (status !== 'in_review' || paidAt === null) {
      return [];
    }
    return {
      id: `reviewDone-${id}`,
      type: 'reviewDone',
      fireAt: paidAt + REVIEW_DONE_DELAY_MS,
      text: REMINDER_TEMPLATES.reviewDone,
    };
  });
}
