import {
  addDaysToDate,
  getUkDate,
  getUkTimestampMs,
  HOUR_MS,
  MINUTE_MS,
} from '@sorrel/domain';
import type {
  CheckIn,
  DeliveryAddress,
  OrderStatus,
  Product,
} from '@sorrel/domain';
import { PATIENT_LOGINS } from '../../testLogins';
import { SAMPLE_ADDRESS } from './patients';
import type { SamplePatient } from './patients';
import { SUPPLEMENTS } from './products';

export interface PatientHistory {
  patient: SamplePatient;
  dateOfBirth: string;
  address: DeliveryAddress;
  /** The check-in weight of each treatment order, oldest first. */
  weightsKg: number[];
  /** The last treatment order. Those before it were delivered. */
  latestOrder: {
    status: OrderStatus;
    createdAt: number;
    answers?: Partial<CheckIn>;
  };
  supplementOrder?: {
    status: OrderStatus;
    createdAt: number;
    products: Product[];
  };
}

export function createAddress(
  line1: string,
  town: string,
  postcode: string,
): DeliveryAddress {
  return { line1, line2: null, town, postcode };
}

/** Returns 19:11 UK time, so that the order's later stages fall in working hours. */
export function getPastEveningMs(nowMs: number, dayCount: number): number {
  const date = addDaysToDate(getUkDate(nowMs), -dayCount);
  return getUkTimestampMs(date, 19) + 11 * MINUTE_MS;
}

/** An order is approved the day after it is placed, and reordering opens 21 days later. */
export function listLoginHistories(nowMs: number): PatientHistory[] {
  return [
    {
      patient: PATIENT_LOGINS.established,
      dateOfBirth: '1984-03-12',
      address: SAMPLE_ADDRESS,
      weightsKg: [98.4, 95.8, 94.5, 92.1],
      latestOrder: {
        status: 'dispatched',
        createdAt: getPastEveningMs(nowMs, 2),
      },
      supplementOrder: {
        status: 'delivered',
        createdAt: getPastEveningMs(nowMs, 17),
        products: [SUPPLEMENTS.wheyProtein, SUPPLEMENTS.vitaminD],
      },
    },
    {
      patient: PATIENT_LOGINS.newPatient,
      dateOfBirth: '1993-09-27',
      address: createAddress('4 Tanners Row', 'Norwich', 'NR3 1QA'),
      weightsKg: [88.6],
      latestOrder: { status: 'approved', createdAt: nowMs - 17 * HOUR_MS },
    },
    {
      patient: PATIENT_LOGINS.reorderToday,
      dateOfBirth: '1978-11-02',
      address: createAddress('27 Alder Grove', 'London', 'N5 1AA'),
      weightsKg: [104.2, 101.5, 99.3],
      latestOrder: {
        status: 'delivered',
        createdAt: getPastEveningMs(nowMs, 22),
      },
      supplementOrder: {
        status: 'cancelled',
        createdAt: getPastEveningMs(nowMs, 35),
        products: [SUPPLEMENTS.omega3],
      },
    },
    {
      patient: PATIENT_LOGINS.reorderTomorrow,
      dateOfBirth: '1969-06-18',
      address: createAddress('9 Quarry Lane', 'Sheffield', 'S11 8TA'),
      weightsKg: [117, 113.4],
      latestOrder: {
        status: 'delivered',
        createdAt: getPastEveningMs(nowMs, 21),
      },
    },
    {
      patient: PATIENT_LOGINS.unpaidOrder,
      dateOfBirth: '1988-01-30',
      address: createAddress('61 Weavers Walk', 'Leicester', 'LE2 1TE'),
      weightsKg: [86.9, 84.7],
      latestOrder: {
        status: 'awaiting_payment',
        createdAt: nowMs - 2 * HOUR_MS,
      },
    },
    {
      patient: PATIENT_LOGINS.orderInReview,
      dateOfBirth: '1975-04-09',
      address: createAddress('3 Rowan Terrace', 'Inverness', 'IV2 3NW'),
      weightsKg: [121.3, 117.9, 115.2],
      latestOrder: { status: 'in_review', createdAt: nowMs - 3.25 * HOUR_MS },
    },
    {
      patient: PATIENT_LOGINS.rejectedOrder,
      dateOfBirth: '1981-08-23',
      address: createAddress('18 Harbour View', 'Cardiff', 'CF11 9LJ'),
      weightsKg: [95, 92.8],
      latestOrder: {
        status: 'rejected',
        createdAt: getPastEveningMs(nowMs, 2),
        answers: {
          plannedSurgery: {
            isYes: true,
            details: 'Knee operation in three weeks',
          },
        },
      },
    },
  ];
}
