import * as yup from 'yup';
import { normalizeBarcode } from '../barcodes';
import type { Food } from '../nutrition';
import { formatNumber, parseDecimal } from '../text';
import { MAX_GRAMS, MIN_GRAMS } from './amounts';

const MAX_NAME_LENGTH = 100;
const MAX_KCAL_PER_100G = 900;
const MAX_NUTRIENT_GRAMS = 100;
// Labels round each nutrient, so a correct label can add up to a little over 100 g.
const MAX_TOTAL_NUTRIENT_GRAMS = 105;

/** The text of the label form. Nutrients are per 100 g or 100 ml. */
export interface CustomFoodInput {
  name: string;
  brand: string;
  barcode: string;
  unit: Food['unit'];
  kcal: string;
  proteinG: string;
  carbsG: string;
  fatG: string;
  fibreG: string;
  servingSize: string;
}

/** Accepts the forms on labels: "12 g", "81kcal", "trace" and "<0.5", which is negligible. */
function parseLabelNumber(text: string): number | null {
  if (/^\s*(trace|tr|nil|<\s*0[.,]\d+\s*g?)\s*$/i.test(text)) {
    return 0;
  }
  return parseDecimal(text.replace(/(kcal|g|ml)\s*$/i, ''));
}

function isLabelNumberInRange(text: string, min: number, max: number): boolean {
  const value = parseLabelNumber(text);
  return value !== null && value >= min && value <= max;
}

function createRequiredNumberSchema(
  min: number,
  max: number,
): yup.StringSchema<string> {
  return yup
    .string()
    .defined()
    .test('range', `Enter a number from ${min} to ${formatNumber(max)}`, text =>
      isLabelNumberInRange(text, min, max),
    );
}

function createOptionalNumberSchema(
  min: number,
  max: number,
): yup.StringSchema<string> {
  return yup
    .string()
    .defined()
    .test(
      'range',
      `Enter a number from ${min} to ${formatNumber(max)}, or leave it empty`,
      text => text.trim() === '' || isLabelNumberInRange(text, min, max),
    );
}

function sumLabelNumbers(texts: string[]): number {
  return texts.reduce((sum, text) => sum + (parseLabelNumber(text) ?? 0), 0);
}

const nameSchema = yup
  .string()
  .trim()
  .defined()
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`);

export const customFoodInputSchema: yup.ObjectSchema<CustomFoodInput> = yup
  .object({
    name: nameSchema.required('Enter the name of the food'),
    brand: nameSchema,
    barcode: yup
      .string()
      .defined()
      .test(
        'barcode',
        'Check the digits under the barcode',
        text => text.trim() === '' || normalizeBarcode(text) !== null,
      ),
    unit: yup.string().oneOf(['g', 'ml']).defined(),
    kcal: createRequiredNumberSchema(0, MAX_KCAL_PER_100G),
    proteinG: createRequiredNumberSchema(0, MAX_NUTRIENT_GRAMS),
    carbsG: createRequiredNumberSchema(0, MAX_NUTRIENT_GRAMS),
    fatG: createRequiredNumberSchema(0, MAX_NUTRIENT_GRAMS),
    fibreG: createOptionalNumberSchema(0, MAX_NUTRIENT_GRAMS),
    servingSize: createOptionalNumberSchema(MIN_GRAMS, MAX_GRAMS),
  })
  .test('total', ({ proteinG, carbsG, fatG, fibreG }, context) => {
    const totalGrams = sumLabelNumbers([proteinG, carbsG, fatG, fibreG]);
    return (
      totalGrams <= MAX_TOTAL_NUTRIENT_GRAMS ||
      context.createError({
        path: 'proteinG',
        message:
          'These add up to more than 100 g. Check each figure against the label.',
      })
    );
  });

/** input must satisfy customFoodInputSchema. */
export function buildCustomFood(id: string, input: CustomFoodInput): Food {
  const servingGrams = parseLabelNumber(input.servingSize);
  return {
    id,
    source: 'local',
    name: input.name,
    detail: null,
    brand: input.brand || null,
    barcode: normalizeBarcode(input.barcode),
    category: input.unit === 'ml' ? 'drink' : 'dish',
    unit: input.unit,
    per100g: {
      kcal: parseLabelNumber(input.kcal) ?? 0,
      proteinG: parseLabelNumber(input.proteinG) ?? 0,
      carbsG: parseLabelNumber(input.carbsG) ?? 0,
      fatG: parseLabelNumber(input.fatG) ?? 0,
      fibreG: parseLabelNumber(input.fibreG),
    },
    portions:
      servingGrams === null ? [] : [{ label: 'serving', grams: servingGrams }],
  };
}

export function createEmptyCustomFoodInput(
  name: string,
  barcode: string,
): CustomFoodInput {
  return {
    name,
    brand: '',
    barcode,
    unit: 'g',
    kcal: '',
    proteinG: '',
    carbsG: '',
    fatG: '',
    fibreG: '',
    servingSize: '',
  };
}

export function createCustomFoodInput({
  name,
  brand,
  barcode,
  unit,
  per100g,
  portions,
}: Food): CustomFoodInput {
  return {
    name,
    brand: brand ?? '',
    barcode: barcode ?? '',
    unit,
    kcal: String(per100g.kcal),
    proteinG: String(per100g.proteinG),
    carbsG: String(per100g.carbsG),
    fatG: String(per100g.fatG),
    fibreG: String(per100g.fibreG ?? ''),
    servingSize: String(portions[0]?.grams ?? ''),
  };
}
