/** What a label says that one serving is: 2 of "biscuit", or 0.5 of "can". */
export interface ServingSize {
  count: number;
  noun: string;
}

const NOUNS =
  `fish finger, hash brown, ice cream, rice cake, spring roll, bag, bagel, baguette,
  bake, ball, bap, bar, bhaji, biscuit, bite, block, bottle, bowl, box, breadstick,
  breast, brioche, brownie, bun, burger, cake, can, capsule, carton, chocolate, chop,
  chunk, cone, cookie, cracker, crispbread, croissant, crumpet, cube, cup, cupcake,
  doughnut, drumstick, dumpling, egg, falafel, fillet, finger, fishcake, flapjack,
  flatbread, glass, goujon, gyoza, jar, kebab, kiev, loaf, lolly, meal, meatball,
  muffin, mug, naan, nest, nugget, oatcake, pack, pancake, pastry, pasty, patty, pie,
  piece, pitta, pizza, poppadom, pot, pouch, pudding, quiche, rasher, roll, sachet,
  samosa, sandwich, sausage, scone, scoop, shot, skewer, slice, square, steak, stick,
  sweet, tablespoon, tablet, tart, teacake, teaspoon, thigh, thin, tortilla, tray,
  triangle, tub, tube, wafer, waffle, wrap`.split(/,\s+/);

const NOUNS_BY_SPELLING = new Map([
  ...NOUNS.map((noun): [string, string] => [noun, noun]),
  ['container', 'pack'],
  ['package', 'pack'],
  ['packet', 'pack'],
  ['poppadum', 'poppadom'],
  ['tbsp', 'tablespoon'],
  ['tin', 'can'],
  ['tsp', 'teaspoon'],
]);
const NOUN_PATTERN = new RegExp(
  `\\b(${[...NOUNS_BY_SPELLING.keys()].join('|')})(?:e?s)?\\b`,
  'g',
);
const WEIGHT_PATTERN = /[\d.,]+ ?(g|gr|gm|grams?|kg|ml|cl|l|(fl )?oz)\b/g;
const COUNT_WORDS: [RegExp, number][] = [
  [/half|½/, 1 / 2],
  [/third|⅓/, 1 / 3],
  [/quarter|¼/, 1 / 4],
  [/fifth/, 1 / 5],
  [/sixth/, 1 / 6],
  [/eighth/, 1 / 8],
  [/\btwo\b/, 2],
  [/\bthree\b/, 3],
  [/\bfour\b/, 4],
];

/** A fraction wins over a whole number, because "1 1/4 pack" means one quarter. */
function parseCount(text: string): number {
  const fraction = /(\d+) ?\/ ?([1-9]\d*)/.exec(text);
  if (fraction !== null) {
    return Number(fraction[1]) / Number(fraction[2]);
  }
  const countFromWord = COUNT_WORDS.find(([pattern]) =>
    pattern.test(text),
  )?.[1];
  const lastNumber = text.match(/\d*[.,]?\d+/g)?.at(-1) ?? '1';
  return countFromWord ?? Number(lastNumber.replace(',', '.'));
}

/** Parses text such as "2 biscuits (38 g)". Returns null if it names no known item. */
export function parseServingSize(sourceText: string): ServingSize | null {
  const text = sourceText.toLowerCase().replace(WEIGHT_PATTERN, ' ');
  // The last noun is the item: "sausage roll", "chocolate bar". Not so in "slice of pizza".
  const [itemText = ''] = text.split(
    /(?<=slices?|pieces?|squares?|scoops?) of /,
  );
  const match = [...itemText.matchAll(NOUN_PATTERN)].at(-1);
  const noun = NOUNS_BY_SPELLING.get(match?.[1] ?? '');
  if (match === undefined || noun === undefined) {
    return null;
  }
  const count = parseCount(text.slice(0, match.index));
  return count > 0 ? { count, noun } : null;
}
