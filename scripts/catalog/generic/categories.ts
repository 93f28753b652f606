import type { FoodCategory } from '@sorrel/domain';

/** Patterns over CoFID group codes. The first match wins. */
const CATEGORY_RULES: [RegExp, FoodCategory][] = [
  [/^(AB|AE|AT|BV|DR|MR|MIG|WA)/, 'dish'],
  [/^(AF|AG)/, 'bread'],
  [/^SN/, 'packaged'],
  [/^OA/, 'dairy'],
  [/^(AM|AN|AP|AS|BP|BR|CDH|S)/, 'sweet'],
  [/^(BH|FC|P)/, 'drink'],
  [/^(BTM|O|W)/, 'sauce'],
  [/^A/, 'grain'],
  [/^B/, 'dairy'],
  [/^C/, 'egg'],
  [/^[DH]/, 'vegetable'],
  [/^F/, 'fruit'],
  [/^G/, 'nuts'],
  [/^J/, 'fish'],
  [/^M/, 'meat'],
  [/^Q/, 'alcohol'],
];

export function getCategory(groupCode: string): FoodCategory {
  return (
    CATEGORY_RULES.find(([pattern]) => pattern.test(groupCode))?.[1] ?? 'dish'
  );
}
