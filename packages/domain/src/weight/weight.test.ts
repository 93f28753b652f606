import {
  createWeightInput,
  formatWeight,
  formatWeightChange,
  validateWeightInput,
} from '.';

it.each([
  [92.1, 'kg', '92.1 kg'],
  [92.1, 'stone', '14 st 7 lb'],
  [88.89, 'stone', '14 st 0 lb'],
] as const)('formats %d kg in unit %s as %j', (weightKg, unit, expected) => {
  expect(formatWeight(weightKg, unit)).toBe(expected);
});

it('formats a change under one stone in pounds', () => {
  expect(formatWeightChange(-2.1, 'stone')).toBe('5 lb');
});

it.each(['92.1', '92,1', ' 92.1 kg'])('accepts kgText %j', kgText => {
  const input = { ...createWeightInput(null, 'kg'), kgText };

  expect(validateWeightInput(input)).toEqual({ isValid: true, weightKg: 92.1 });
});

it.each(['', '9.2', '921'])('rejects kgText %j with the range', kgText => {
  const input = { ...createWeightInput(null, 'kg'), kgText };

  expect(validateWeightInput(input)).toEqual({
    isValid: false,
    message: 'Enter a weight between 30\u00a0kg and 350\u00a0kg',
  });
});

it('treats empty poundsText as 0', () => {
  const input = { ...createWeightInput(null, 'stone'), stonesText: '14' };

  expect(validateWeightInput(input)).toEqual({ isValid: true, weightKg: 88.9 });
});

it.each([
  ['14.7', ''],
  ['14', '14'],
  ['', '7'],
])('rejects stonesText %j with poundsText %j', (stonesText, poundsText) => {
  const input = { ...createWeightInput(null, 'stone'), stonesText, poundsText };

  expect(validateWeightInput(input).isValid).toBe(false);
});
