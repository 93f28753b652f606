export const TEST_LOGIN_PASSWORD = 'sorrel-dev';

export interface TestLogin {
  uid: string;
  email: string;
  password: string;
  name: string;
  /** The state that the seeds give this user. */
  description: string;
}

function createTestLogin(name: string, description: string): TestLogin {
  const username = name.slice(0, name.indexOf(' ')).toLowerCase();
  return {
    uid: `dev-${username}`,
    email: `${username}@example.com`,
    password: TEST_LOGIN_PASSWORD,
    name,
    description,
  };
}

export const PATIENT_LOGINS = {
  established: createTestLogin(
    'Alex Patient',
    'Three months of history, parcel on its way',
  ),
  newPatient: createTestLogin('Nina Newman', 'New patient, empty diary'),
  reorderToday: createTestLogin('Rosa Okafor', 'Can reorder today'),
  reorderTomorrow: createTestLogin('Tom Whitfield', 'Can reorder tomorrow'),
  unpaidOrder: createTestLogin('Uma Desai', 'Order awaiting payment'),
  orderInReview: createTestLogin('Ian MacLeod', 'Order in review'),
  rejectedOrder: createTestLogin('Jo Brennan', 'Order rejected'),
};

export const STAFF_LOGINS = {
  pharmacist: createTestLogin('Priya Shah', 'Pharmacist (back office)'),
  assistant: createTestLogin('Sam Carter', 'Assistant (back office)'),
};

export const TEST_LOGINS: TestLogin[] = [
  ...Object.values(PATIENT_LOGINS),
  ...Object.values(STAFF_LOGINS),
];
