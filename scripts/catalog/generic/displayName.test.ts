import { deriveDisplayName } from './displayName';

describe('deriveDisplayName', () => {
  it.each([
    ['Honey', 'Honey', null],
    ['Swede, flesh only, boiled in unsalted water', 'Swede', 'Boiled'],
    ['Curry, beef, retail, reheated', 'Beef curry', 'Ready meal'],
    ['Beef, rump steak, raw, lean and fat', 'Beef rump steak', 'Raw, with fat'],
    ['Peas, frozen, raw', 'Peas', 'Frozen, raw'],
    ['Melon, watermelon, flesh only', 'Watermelon', null],
    ['Tomatoes, stuffed with rice', 'Tomatoes stuffed with rice', null],
    [
      'Bananas, raw, flesh only, weighed with skin',
      'Bananas',
      'Raw, weighed with skin',
    ],
  ])('rewords "%s"', (sourceName, name, detail) => {
    expect(deriveDisplayName(sourceName)).toEqual({ name, detail });
  });
});
