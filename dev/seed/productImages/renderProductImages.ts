import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../../runner/prerequisites';
import { SUPPLEMENTS } from '../pharmacy/products';
import { drawArtwork, IMAGE_SIZE } from './productArtwork';
import type { Artwork } from './productArtwork';

const FONT_PATH = join(
  __dirname,
  '../../../assets/fonts/Literata-SemiBold.ttf',
);

const ARTWORK_BY_SKU: Record<string, Artwork> = {
  [SUPPLEMENTS.multivitamin.sku]: {
    container: 'bottle',
    titleLines: ['Daily', 'Multivitamin'],
    packSize: '90 tablets',
    color: '#B4432B',
    accentColor: '#F2A488',
    backgroundColor: '#FCE3D7',
  },
  [SUPPLEMENTS.vitaminD.sku]: {
    container: 'bottle',
    titleLines: ['Vitamin', 'D3'],
    packSize: '120 softgels',
    color: '#9A5410',
    accentColor: '#F3BE55',
    backgroundColor: '#FDEFC9',
  },
  [SUPPLEMENTS.omega3.sku]: {
    container: 'bottle',
    titleLines: ['Omega-3', 'Algae Oil'],
    packSize: '60 capsules',
    color: '#14607A',
    accentColor: '#7FC4D3',
    backgroundColor: '#D8EEF3',
  },
  [SUPPLEMENTS.magnesium.sku]: {
    container: 'bottle',
    titleLines: ['Magnesium', 'Citrate'],
    packSize: '90 capsules',
    color: '#54408F',
    accentColor: '#B5A5E3',
    backgroundColor: '#E8E2F8',
  },
  [SUPPLEMENTS.wheyProtein.sku]: {
    container: 'pouch',
    titleLines: ['Vanilla', 'Whey Protein'],
    packSize: '600 g',
    color: '#27406B',
    accentColor: '#DFC48E',
    backgroundColor: '#F4EBD7',
  },
  [SUPPLEMENTS.plantProtein.sku]: {
    container: 'pouch',
    titleLines: ['Cocoa', 'Plant Protein'],
    packSize: '600 g',
    color: '#5C3526',
    accentColor: '#D3A48D',
    backgroundColor: '#F1E0D7',
  },
  [SUPPLEMENTS.fibre.sku]: {
    container: 'tub',
    titleLines: ['Psyllium', 'Fibre'],
    packSize: '300 g',
    color: '#35683A',
    accentColor: '#9CC88C',
    backgroundColor: '#E0EFD8',
  },
  [SUPPLEMENTS.electrolytes.sku]: {
    container: 'carton',
    titleLines: ['Lemon', 'Electrolytes'],
    packSize: '20 sachets',
    color: '#0F6E68',
    accentColor: '#E8D34C',
    backgroundColor: '#F8F4C8',
  },
};

/** Rewrites the PNG files in this directory. */
async function renderProductImages(): Promise<void> {
  const fontBase64 = await readFile(FONT_PATH, 'base64');
  const style = `body { margin: 0 } @font-face { font-family: Literata; src: url(data:font/ttf;base64,${fontBase64}) }`;
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE },
  });
  for (const [sku, artwork] of Object.entries(ARTWORK_BY_SKU)) {
    await page.setContent(`<style>${style}</style>${drawArtwork(artwork)}`);
    await page.screenshot({ path: join(__dirname, `${sku}.png`) });
  }
  await browser.close();
}

renderProductImages();
