import { TREATMENT_SUPPLY_DAYS } from '@sorrel/domain';
import type { Product } from '@sorrel/domain';

export const TREATMENT_PRODUCT: Product = {
  sku: 'TREATMENT-4W',
  kind: 'treatment',
  name: 'Treatment, 4 weeks',
  description: 'Four weeks of the treatment that the pharmacist approved.',
  pricePence: 14900,
  inStock: true,
  supplyDays: TREATMENT_SUPPLY_DAYS,
  imageId: null,
};

function createSupplement(
  sku: string,
  name: string,
  pricePence: number,
  description: string,
): Product {
  return {
    sku,
    kind: 'supplement',
    name,
    description,
    pricePence,
    inStock: true,
    supplyDays: null,
    imageId: sku,
  };
}

/** Larkmead is a fictional partner range. */
export const SUPPLEMENTS = {
  multivitamin: createSupplement(
    'LM-MULTI-90',
    'Daily Multivitamin',
    1200,
    '90 tablets. Larkmead’s blend of 13 vitamins and 9 minerals in one small tablet. Suitable for vegans.',
  ),
  vitaminD: createSupplement(
    'LM-D3-120',
    'Vitamin D3',
    750,
    '120 softgels, each with 10 micrograms of vitamin D3 from lichen, in olive oil. Suitable for vegans.',
  ),
  omega3: createSupplement(
    'LM-OMEGA-60',
    'Omega-3 Algae Oil',
    1800,
    '60 capsules of EPA and DHA from algae, with no fishy aftertaste. Suitable for vegans.',
  ),
  magnesium: createSupplement(
    'LM-MAG-90',
    'Magnesium Citrate',
    1100,
    '90 capsules, each with 125 mg of magnesium in a plant-based shell. Suitable for vegans.',
  ),
  wheyProtein: createSupplement(
    'LM-WHEY-600',
    'Vanilla Whey Protein',
    2400,
    '600 g, or 20 servings with 23 g of protein each. Mixes smoothly into milk, porridge or yoghurt. Contains milk and soya.',
  ),
  plantProtein: {
    ...createSupplement(
      'LM-PLANT-600',
      'Cocoa Plant Protein',
      2200,
      '600 g, or 20 servings with 21 g of pea and rice protein each. Made with real cocoa. Suitable for vegans.',
    ),
    inStock: false,
  },
  fibre: createSupplement(
    'LM-FIBRE-300',
    'Psyllium Fibre',
    1400,
    '300 g, or 50 servings with 5 g of fibre each. Unflavoured. Stir into a full glass of water, and read the label if you take medicines.',
  ),
  electrolytes: createSupplement(
    'LM-ELECTRO-20',
    'Lemon Electrolytes',
    900,
    '20 sachets of sodium, potassium and magnesium to stir into water. Sugar free, with natural lemon flavour.',
  ),
};
