import { HOUR_MS, MINUTE_MS } from '@sorrel/domain';
import { createAddress } from './patientHistories';
import type { PatientHistory } from './patientHistories';
import type { SamplePatient } from './patients';
import { SUPPLEMENTS } from './products';

function createPatient(name: string): SamplePatient {
  const username = name.toLowerCase().replace(' ', '-');
  return { uid: `dev-${username}`, name, email: `${username}@example.com` };
}

/** Patients without a login, who fill the review and dispatch queues. */
export function listQueueHistories(nowMs: number): PatientHistory[] {
  return [
    {
      patient: createPatient('Hannah Clarke'),
      dateOfBirth: '1979-05-14',
      address: createAddress('42 Orchard Street', 'Bristol', 'BS6 5QA'),
      weightsKg: [97.6, 95.1, 93.9, 91.4],
      latestOrder: {
        status: 'in_review',
        createdAt: nowMs - 26.25 * HOUR_MS,
        answers: {
          sideEffects: { isYes: true, details: 'Feeling sick, mild' },
          missedDoses: { isYes: true, details: 'One, two weeks ago' },
        },
      },
    },
    {
      patient: createPatient('Marcus Adeyemi'),
      dateOfBirth: '1986-12-03',
      address: createAddress('7 Canal Wharf', 'Manchester', 'M4 6DE'),
      weightsKg: [126.5, 122.8],
      latestOrder: { status: 'in_review', createdAt: nowMs - 21.25 * HOUR_MS },
      supplementOrder: {
        status: 'approved',
        createdAt: nowMs - 21.125 * HOUR_MS,
        products: [SUPPLEMENTS.wheyProtein],
      },
    },
    {
      patient: createPatient('Farah Hussain'),
      dateOfBirth: '1990-02-21',
      address: createAddress('115 Linden Avenue', 'Birmingham', 'B13 8JP'),
      weightsKg: [89.3, 87.2, 85.6],
      latestOrder: {
        status: 'in_review',
        createdAt: nowMs - 14.125 * HOUR_MS,
        answers: {
          newMedicines: {
            isYes: true,
            details: 'Omeprazole 20 mg, from my GP',
          },
          note: 'Is it all right to take these together?',
        },
      },
    },
    {
      patient: createPatient('Gareth Pugh'),
      dateOfBirth: '1964-10-08',
      address: createAddress('2 Chapel Close', 'Swansea', 'SA2 0AB'),
      weightsKg: [110.7, 108.1],
      latestOrder: { status: 'approved', createdAt: nowMs - 19 * HOUR_MS },
      supplementOrder: {
        status: 'in_review',
        createdAt: nowMs - 9.25 * HOUR_MS,
        products: [SUPPLEMENTS.fibre, SUPPLEMENTS.electrolytes],
      },
    },
    {
      patient: createPatient('Eleanor Finch'),
      dateOfBirth: '1972-07-29',
      address: createAddress('30 Minster Gardens', 'York', 'YO31 7EX'),
      weightsKg: [101.9],
      latestOrder: { status: 'in_review', createdAt: nowMs - 1.25 * HOUR_MS },
    },
    {
      patient: createPatient('Daniel Kowalski'),
      dateOfBirth: '1983-03-17',
      address: createAddress('88 Station Approach', 'Reading', 'RG1 4PS'),
      weightsKg: [118.2, 114.6, 112.9, 110.3, 108.8],
      latestOrder: { status: 'in_review', createdAt: nowMs - 13 * MINUTE_MS },
    },
    {
      patient: createPatient('Mei Chen'),
      dateOfBirth: '1995-11-11',
      address: createAddress('5 Botanic Mews', 'Belfast', 'BT7 1JL'),
      weightsKg: [84.4, 82.5],
      latestOrder: { status: 'approved', createdAt: nowMs - 16 * HOUR_MS },
    },
  ];
}
