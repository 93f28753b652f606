import { checkInInputSchema, EMPTY_CHECK_IN_DRAFT } from './checkIn';
import type { CheckInDraft } from './checkIn';
import { CHECK_IN_QUESTION_KEYS } from './checkInQuestions';
import { listMissingCheckoutFields } from './missingCheckoutFields';
import type { CheckoutInput } from './missingCheckoutFields';

const address = {
  line1: '1 High Street',
  line2: null,
  town: 'London',
  postcode: 'N5 1AA',
};
const checkIn: CheckInDraft = {
  ...EMPTY_CHECK_IN_DRAFT,
  ...Object.fromEntries(
    CHECK_IN_QUESTION_KEYS.map(key => [key, { isYes: false, details: null }]),
  ),
  weightKg: 92.1,
};

function listMissingFields(overrides: Partial<CheckoutInput>) {
  return listMissingCheckoutFields({
    checkIn,
    address,
    cardId: 'card',
    ...overrides,
  });
}

it('lists nothing for a complete checkout', () => {
  expect(listMissingFields({})).toEqual([]);
});

it('needs no check-in for supplements', () => {
  expect(listMissingFields({ checkIn: null })).toEqual([]);
});

it('lists every empty field in form order', () => {
  const fields = listMissingFields({
    checkIn: EMPTY_CHECK_IN_DRAFT,
    address: null,
    cardId: null,
  });

  expect(fields.map(({ field }) => field)).toEqual([
    'weightKg',
    'sideEffects.isYes',
    'missedDoses.isYes',
    'newMedicines.isYes',
    'newConditions.isYes',
    'pregnancy.isYes',
    'plannedSurgery.isYes',
    'addressId',
    'cardId',
  ]);
});

it.each([
  ['', 'Add your postcode'],
  ['  ', 'Add your postcode'],
  ['N5', 'Enter a full UK postcode, like LS1 4AP'],
  ['SO144 6WB', 'Enter a full UK postcode, like LS1 4AP'],
])('lists postcode %j once', (postcode, message) => {
  expect(listMissingFields({ address: { ...address, postcode } })).toEqual([
    { step: 'address', field: 'postcode', message },
  ]);
});

it('asks for details after a yes', () => {
  const fields = listMissingFields({
    checkIn: { ...checkIn, sideEffects: { isYes: true, details: ' ' } },
  });

  expect(fields).toEqual([
    {
      step: 'checkIn',
      field: 'sideEffects.details',
      message: 'Describe your side effects',
    },
  ]);
});

it.each([9.2, 921, NaN])('names the range for weight %s', weightKg => {
  expect(
    listMissingFields({ checkIn: { ...checkIn, weightKg } }),
  ).toMatchObject([{ message: 'Enter a weight between 30 kg and 350 kg' }]);
});

it('drops the details of an answer that was changed to no', () => {
  const draft = {
    ...checkIn,
    sideEffects: { isYes: false, details: 'Headache' },
  };

  expect(checkInInputSchema.validateSync(draft).sideEffects.details).toBeNull();
});
