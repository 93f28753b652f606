import {
  convertWeighInInput,
  createWeighInInputSchema,
  resolveWeightKg,
  type WeighInInput,
} from './weighInInput';
import { createWeightInput, type WeightInput } from './weightInput';

const TODAY = '2027-03-15';

function createInput(
  exactWeightKg: number | null,
  edits: Partial<WeightInput> = {},
): WeighInInput {
  return {
    weight: { ...createWeightInput(exactWeightKg, 'kg'), ...edits },
    exactWeightKg,
    date: TODAY,
  };
}

describe('resolveWeightKg', () => {
  it.each(['kg', 'stone'] as const)(
    'keeps the exact weight when the %s text is unedited',
    unit => {
      expect(resolveWeightKg(createInput(92.26, { unit }))).toBe(92.26);
    },
  );

  it.each([
    [{ kgText: '85,1' }, 85.1],
    [{ unit: 'stone', stonesText: '14', poundsText: '0' }, 88.9],
    [{ kgText: 'abc' }, null],
  ] as const)('resolves the edit %j to %s', (edits, expectedKg) => {
    expect(resolveWeightKg(createInput(92.26, edits))).toBe(expectedKg);
  });
});

describe('convertWeighInInput', () => {
  it('shows a typed weight in the other unit', () => {
    const input = convertWeighInInput(
      createInput(null, { kgText: '88.89' }),
      'stone',
    );

    expect(input.weight).toMatchObject({ stonesText: '14', poundsText: '0' });
  });

  it('keeps the typed weight through a round trip', () => {
    const inStones = convertWeighInInput(
      createInput(null, { kgText: '92.3' }),
      'stone',
    );

    expect(resolveWeightKg(convertWeighInInput(inStones, 'kg'))).toBe(92.3);
  });

  it('keeps invalid text', () => {
    const input = convertWeighInInput(
      createInput(null, { kgText: '9' }),
      'stone',
    );

    expect(input.weight).toMatchObject({ unit: 'stone', kgText: '9' });
  });
});

describe('createWeighInInputSchema', () => {
  const schema = createWeighInInputSchema(TODAY);

  it('accepts a plausible weight dated today', () => {
    expect(schema.isValidSync(createInput(92.1))).toBe(true);
  });

  it('rejects a future date', () => {
    expect(() =>
      schema.validateSync({ ...createInput(92.1), date: '2027-03-16' }),
    ).toThrow('Choose today or an earlier date');
  });

  it.each(['', 'abc', '29.9', '350.1'])('rejects the weight "%s"', kgText => {
    expect(() => schema.validateSync(createInput(null, { kgText }))).toThrow(
      'Enter a weight between 30\u00a0kg and 350\u00a0kg',
    );
  });
});
