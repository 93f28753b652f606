import { buildMacroTargets, targetsInputSchema } from './targetsInput';

const INPUT = { proteinG: '50', carbsG: '260', fatG: '70', fibreG: '30' };

it.each([
  ['0', 0],
  [' 90 g ', 90],
  ['85,1', 85.1],
  ['85.16', 85.2],
  ['1,000', 1000],
])('reads the target %p as %p g', (proteinG, expected) => {
  const input = targetsInputSchema.validateSync({ ...INPUT, proteinG });

  expect(buildMacroTargets(input).proteinG).toBe(expected);
});

it.each(['', 'abc', '-5', '1.2.3', '1001'])(
  'names the range for the target %p',
  proteinG => {
    expect(() =>
      targetsInputSchema.validateSync({ ...INPUT, proteinG }),
    ).toThrow('Enter an amount from 0 to 1,000 g');
  },
);
