import type { Meal } from '@sorrel/domain';

/** Grams that are a whole count of the food's first portion are logged as portions. */
export type MenuItem = [foodId: string, grams: number];

const ALMONDS = 'cofid-14-896';
const APPLE = 'cofid-14-319';
const AVOCADO = 'cofid-14-386';
const BAKED_BEANS = 'cofid-13-532';
const BANANA = 'cofid-14-318';
const BLUEBERRIES = 'cofid-14-325';
const BROCCOLI = 'cofid-13-504';
const BROWN_RICE = 'cofid-11-869';
const CARROT = 'cofid-13-496';
const CHEDDAR = 'cofid-12-346';
const CHERRY_TOMATOES = 'cofid-13-519';
const CHICKEN_BREAST = 'cofid-18-323';
const CHILLI_CON_CARNE = 'cofid-19-478';
const COD = 'cofid-16-373';
const DIGESTIVE = 'cofid-11-799';
const EGG_NOODLES = 'cofid-11-724';
const GREEK_YOGURT = 'cofid-12-555';
const GREEN_SALAD = 'cofid-15-648';
const HOUMOUS = 'cofid-13-556';
const KING_PRAWNS = 'cofid-16-389';
const LENTIL_SOUP = 'cofid-17-808';
const MILK = 'cofid-12-313';
const NEW_POTATOES = 'cofid-13-495';
const PEAS = 'cofid-13-536';
const POACHED_EGG = 'cofid-12-943';
const PORRIDGE_OATS = 'cofid-11-788';
const SALMON = 'cofid-16-359';
const SPAGHETTI_BOLOGNESE = 'cofid-19-628';
const STIR_FRIED_VEGETABLES = 'cofid-15-661';
const TUNA = 'cofid-16-416';
const WEETABIX = 'off-5010029000016';
const WHOLEMEAL_ROLL = 'cofid-11-986';
const WHOLEMEAL_TOAST = 'cofid-11-982';

/** Each meal rotates through its menus, one a day. */
// prettier-ignore
export const MENUS: Record<Meal, MenuItem[][]> = {
  breakfast: [
    [[PORRIDGE_OATS, 53], [MILK, 206], [GREEK_YOGURT, 150], [BLUEBERRIES, 74]],
    [[POACHED_EGG, 100], [WHOLEMEAL_TOAST, 66], [AVOCADO, 68]],
    [[PORRIDGE_OATS, 53], [MILK, 206], [BANANA, 118]],
    [[WEETABIX, 38], [MILK, 206], [BANANA, 118]],
  ],
  lunch: [
    [[CHICKEN_BREAST, 120], [GREEN_SALAD, 105], [WHOLEMEAL_ROLL, 52]],
    [[LENTIL_SOUP, 300], [WHOLEMEAL_ROLL, 52]],
    [[TUNA, 102], [NEW_POTATOES, 170], [CHERRY_TOMATOES, 75]],
    [[BAKED_BEANS, 208], [WHOLEMEAL_TOAST, 66], [CHEDDAR, 28]],
    [[CHICKEN_BREAST, 120], [BROWN_RICE, 150], [AVOCADO, 68], [CHERRY_TOMATOES, 75]],
  ],
  dinner: [
    [[SALMON, 110], [NEW_POTATOES, 170], [BROCCOLI, 78]],
    [[SPAGHETTI_BOLOGNESE, 375], [CHEDDAR, 15], [GREEN_SALAD, 105]],
    [[KING_PRAWNS, 120], [EGG_NOODLES, 160], [STIR_FRIED_VEGETABLES, 150]],
    [[SALMON, 110], [BROWN_RICE, 150], [BROCCOLI, 78]],
    [[COD, 140], [NEW_POTATOES, 170], [PEAS, 80]],
    [[CHILLI_CON_CARNE, 254], [BROWN_RICE, 150], [GREEK_YOGURT, 30]],
    [[CHICKEN_BREAST, 120], [NEW_POTATOES, 170], [BROCCOLI, 78], [PEAS, 80]],
  ],
  snack: [
    [[APPLE, 149], [ALMONDS, 28]],
    [[CARROT, 61], [HOUMOUS, 45]],
    [[DIGESTIVE, 34]],
  ],
};
