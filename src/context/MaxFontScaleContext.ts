import { createContext } from 'react';
import { MAX_FONT_SCALE } from '../constants/typography';

/** The default maxFontSizeMultiplier of every AppText below the provider. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
