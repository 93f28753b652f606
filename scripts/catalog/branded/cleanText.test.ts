import { cleanText } from './cleanText';

describe('cleanText', () => {
  it.each([
    ['Salt &amp; Vinegar', 'Salt & Vinegar'],
    ['12&amp;quot; pizza', '12" pizza'],
    ['BBQ CHICKEN WITH RICE', 'BBQ Chicken with Rice'],
    ['JASON’S CRÈME BRÛLÉE', "Jason's Crème Brûlée"],
    ['HP Sauce', 'HP Sauce'],
    ['KitKat® Chunky', 'KitKat Chunky'],
    ['  greek   yogurt, ', 'Greek yogurt'],
  ])('cleans "%s"', (text, expectedText) => {
    expect(cleanText(text)).toBe(expectedText);
  });
});
