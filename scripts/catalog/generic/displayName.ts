import { capitalizeFirstLetter } from '@sorrel/domain';
import { collapseWhitespace } from '../text';

export interface DisplayName {
  name: string;
  detail: string | null;
}

/** Laboratory wording and its everyday replacement. */
const REWORDINGS: [RegExp, string][] = [
  [/ in unsalted water| and own brand equivalents| and similar products/g, ''],
  [
    /, (flesh only|kernel only|average|unfortified|whole contents|pasteurised|infusion|capsicum|old)(?=,|$)/gi,
    '',
  ],
  [/retail, reheated/g, 'ready meal'],
  [/, re-?heated(?=,|$)/g, ''],
  [/\bretail\b(?! blend)/g, 'shop-bought'],
  [/\bcanned\b/g, 'tinned'],
  [/\b(flesh|meat) and skin\b/g, 'with skin'],
  [/\blean and fat\b/g, 'with fat'],
  [/\blean only\b/g, 'lean'],
  [/\bpurchased cooked\b/g, 'cooked'],
  [/\bmade (up )?with\b/g, 'with'],
  [/\bdried, (boiled|cooked)\b/g, '$1'],
  [/HOMEMADE/g, 'homemade'],
  [/^Eggs, chicken/g, 'Eggs'],
  [/^Lamb, rack of/g, 'Rack of lamb'],
  [/^Lamb, New Zealand(.*)/g, 'Lamb$1, New Zealand'],
];

/** Headings followed by a kind, which English puts first: "Curry, beef". */
const INVERTED_HEADING_PATTERN =
  /^(Apples|Artichoke|Bacon rashers|Bass|Beans|Bhaji|Bread|Bread rolls|Bream|Cabbage|Cake|Casserole|Chard|Cheese|Chilli|Chow mein|Chutney|Cider|Crumble|Curry|Dressing|Eel|Flan|Flour|Giblets|Gourd|Heart|Icing|Kheema|Kidney|Kofta|Lager|Lasagne|Lentils|Liver|Melon|Mousse|Mullet|Mushrooms|Noodles|Oil|Omelette|Pancakes|Pastry|Pasty|Pate|Peas|Pesto|Pie|Pilau|Pizza|Pudding|Quiche|Rice|Risotto|Rissoles|Salad|Samosas|Sausages|Scones|Souffle|Soup|Squash|Stew|Sugar|Sushi|Syrup|Tarts?|Tongue|Trout|Wine|Yogurt|Biryani)$/;
/** Headings followed by a cut: "Beef, rump steak". */
const MEAT_HEADING_PATTERN = /^(Beef|Chicken|Lamb|Pork|Turkey|Veal)$/;
/** A part that describes preparation or condition, and so is not a kind or cut. */
const DESCRIPTION_PATTERN =
  /^(baked|boiled|cooked|fried|frozen|homemade|in|lean|meat|raw|roasted|shop-bought|stewed|stewing$|stir-fried|stuffed|tinned|weighed|whole$|with)\b|\bof$/;

/** Turns a CoFID name such as "Curry, beef, homemade" into "Beef curry" and "Homemade". */
export function deriveDisplayName(sourceName: string): DisplayName {
  const rewordedName = REWORDINGS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    collapseWhitespace(sourceName),
  );
  const [heading = '', ...parts] = rewordedName.split(/, ?/);
  const [qualifier = '', ...remainingParts] = parts;

  if (/^(stir-fried|stuffed) with /.test(qualifier)) {
    return createDisplayName(`${heading} ${qualifier}`, remainingParts);
  }
  if (qualifier !== '' && !DESCRIPTION_PATTERN.test(qualifier)) {
    if (MEAT_HEADING_PATTERN.test(heading)) {
      return createDisplayName(`${heading} ${qualifier}`, remainingParts);
    }
    if (INVERTED_HEADING_PATTERN.test(heading)) {
      const noun = heading.toLowerCase();
      const name = qualifier.toLowerCase().includes(noun)
        ? qualifier
        : `${qualifier} ${noun}`;
      return createDisplayName(name, remainingParts);
    }
  }
  return createDisplayName(heading, parts);
}

function createDisplayName(name: string, detailParts: string[]): DisplayName {
  return {
    name: capitalizeFirstLetter(name),
    detail:
      detailParts.length === 0
        ? null
        : capitalizeFirstLetter(detailParts.join(', ')),
  };
}
