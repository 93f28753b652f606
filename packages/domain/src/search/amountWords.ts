import type { Food } from '../nutrition';
import { parseDecimal } from '../text';

const GRAMS_BY_UNIT = new Map(
  Object.entries({
    g: 1,
    gm: 1,
    gr: 1,
    gram: 1,
    gramme: 1,
    kg: 1000,
    kilo: 1000,
    kilogram: 1000,
    oz: 28.35,
    ounce: 28.35,
    lb: 453.6,
  }),
);

const MILLILITRES_BY_UNIT = new Map(
  Object.entries({
    ml: 1,
    millilitre: 1,
    cl: 10,
    l: 1000,
    litre: 1000,
    liter: 1000,
    ltr: 1000,
  }),
);

const PORTION_WORDS =
  `bag ball bar bottle bowl can clove cup fillet glass handful
  large measure medium mug pack piece pint pot rasher sachet scoop serving slice
  small splash square stick tablespoon teaspoon thick thin tub`.split(/\s+/);

const PORTION_WORDS_BY_SPELLING = new Map([
  ...PORTION_WORDS.map((word): [string, string] => [word, word]),
  ...Object.entries({
    packet: 'pack',
    portion: 'serving',
    shot: 'measure',
    tbs: 'tablespoon',
    tbsp: 'tablespoon',
    tin: 'can',
    tsp: 'teaspoon',
  }),
]);

const NUMBERS_BY_WORD = new Map(
  Object.entries({
    a: 1,
    an: 1,
    one: 1,
    two: 2,
    three: 3,
    four: 4,
    five: 5,
    six: 6,
    seven: 7,
    eight: 8,
    nine: 9,
    ten: 10,
    couple: 2,
    half: 0.5,
    quarter: 0.25,
  }),
);

function findSingularOrPlural<Value>(
  values: Map<string, Value>,
  word: string,
): Value | null {
  return (
    values.get(word) ??
    values.get(word.replace(/s$/, '')) ??
    values.get(word.replace(/es$/, '')) ??
    null
  );
}

/** The size of the unit `word`, in g or ml. */
export function parseUnitWord(
  word: string,
): { size: number; unit: Food['unit'] } | null {
  const grams = findSingularOrPlural(GRAMS_BY_UNIT, word);
  if (grams !== null) {
    return { size: grams, unit: 'g' };
  }
  const millilitres = findSingularOrPlural(MILLILITRES_BY_UNIT, word);
  return millilitres === null ? null : { size: millilitres, unit: 'ml' };
}

/** The word that portion labels use for `word`: "tablespoon" for "tbsp". */
export function parsePortionWord(word: string): string | null {
  return findSingularOrPlural(PORTION_WORDS_BY_SPELLING, word);
}

/** Parses "2", "1,5", "1/2", "two" or "half". */
export function parseNumberWord(word: string): number | null {
  const fraction = /^([1-9])\/([2-9])$/.exec(word);
  if (fraction !== null) {
    return Number(fraction[1]) / Number(fraction[2]);
  }
  return NUMBERS_BY_WORD.get(word) ?? parseDecimal(word);
}
