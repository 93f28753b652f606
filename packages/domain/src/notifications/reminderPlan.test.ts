import { planReminders } from './reminderPlan';
import type { ReminderInputs } from './reminderPlan';

const NOW_MS = Date.parse('2027-01-08T12:00Z');
const ALL_ENABLED = {
  remindersEnabled: true,
  orderOpensReminderEnabled: true,
  reviewDoneReminderEnabled: true,
};

type PlannedOrder = ReminderInputs['orders'][number];

function createOrder(overrides: Partial<PlannedOrder> = {}): PlannedOrder {
  return {
    id: 'order-1',
    kind: 'treatment',
    status: 'in_review',
    paidAt: Date.parse('2027-01-08T10:30Z'),
    ...overrides,
  };
}

function createInputs(
  nextOrderOpensOn: string | null,
  orders: PlannedOrder[] = [],
): ReminderInputs {
  return { eligibility: { nextOrderOpensOn }, orders };
}

function listPlannedTypes(inputs: ReminderInputs, settings = ALL_ENABLED) {
  return planReminders(inputs, settings, NOW_MS).map(reminder => reminder.type);
}

describe('planReminders', () => {
  it.each([
    ['2027-01-09', '2027-01-09T08:00Z'],
    ['2027-03-28', '2027-03-28T07:00Z'],
    ['2027-07-01', '2027-07-01T07:00Z'],
    ['2027-10-31', '2027-10-31T08:00Z'],
  ])('plans orderOpens for 08:00 UK time on %s', (opensOn, expected) => {
    expect(planReminders(createInputs(opensOn), ALL_ENABLED, NOW_MS)).toEqual([
      {
        id: 'orderOpens',
        type: 'orderOpens',
        fireAt: Date.parse(expected),
        text: 'Your next order is ready to place',
      },
    ]);
  });

  it('omits orderOpens after 08:00 on the open date', () => {
    expect(listPlannedTypes(createInputs('2027-01-08'))).toEqual([]);
  });

  it('omits orderOpens without an eligibility record', () => {
    expect(listPlannedTypes({ eligibility: null, orders: [] })).toEqual([]);
  });

  it('omits orderOpens while a treatment order is in review', () => {
    expect(
      listPlannedTypes(createInputs('2027-01-09', [createOrder()])),
    ).toEqual(['reviewDone']);
  });

  it('plans reviewDone for 24 hours after payment', () => {
    expect(
      planReminders(createInputs(null, [createOrder()]), ALL_ENABLED, NOW_MS),
    ).toEqual([
      {
        id: 'reviewDone-order-1',
        type: 'reviewDone',
        fireAt: Date.parse('2027-01-09T10:30Z'),
        text: 'Take a look at how your order is getting on',
      },
    ]);
  });

  it.each(['approved', 'rejected', 'cancelled'] as const)(
    'omits reviewDone when status is %s',
    status => {
      expect(
        listPlannedTypes(createInputs(null, [createOrder({ status })])),
      ).toEqual([]);
    },
  );

  it.each([
    ['remindersEnabled', []],
    ['orderOpensReminderEnabled', ['reviewDone']],
    ['reviewDoneReminderEnabled', ['orderOpens']],
  ])('with %s off plans %j', (setting, expected) => {
    const inputs = createInputs('2027-01-09', [
      createOrder({ kind: 'supplements' }),
    ]);

    expect(
      listPlannedTypes(inputs, { ...ALL_ENABLED, [setting]: false }),
    ).toEqual(expected);
  });
});
