const SHARED_COLORS = {
  /** For graphics only: white on it has 2.8:1 contrast. */
  accent: '#43b05c',
  steps: '#14b8a6',
  inverseSurface: '#1e293b',
  inverseTrack: '#334155',
  inverseMuted: '#64748b',
  onInverseSurface: '#f5fef2',
  onInverseSurfaceMuted: '#b6c2d3',
  inversePrimary: '#4ade80',
  onInversePrimary: '#052e16',
  brandStart: '#047857',
  brandEnd: '#064e3b',
  onBrand: '#ffffff',
  onBrandMuted: '#d1fae5',
  onBrandOverlay: 'rgba(255, 255, 255, 0.16)',
  onBrandOutline: 'rgba(255, 255, 255, 0.4)',
  scrim: 'rgba(2, 6, 23, 0.6)',
  protein: '#a78bfa',
  proteinOverflow: '#e4dcff',
  carbs: '#fbbf24',
  carbsOverflow: '#fef0b8',
  fat: '#38bdf8',
  fatOverflow: '#c6ecff',
  fibre: '#4ade80',
  fibreOverflow: '#c9f9da',
  badgeGreen: '#127236',
  badgeTeal: '#0d6d66',
  badgeViolet: '#6d28d9',
  badgeBlue: '#03629a',
  badgePink: '#be185d',
  badgeOrange: '#b23c0a',
  badgeGold: '#8a5706',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#f7faf8',
  surface: '#ffffff',
  border: '#e5efe8',
  inputBorder: '#84928a',
  track: '#e8eeea',
  text: '#0f172a',
  textMuted: '#5b6779',
  primary: '#047857',
  onPrimary: '#ffffff',
  primarySurface: '#dcfce7',
  onPrimarySurface: '#065f46',
  neutralSurface: '#e2e8f0',
  onNeutralSurface: '#334155',
  warningSurface: '#fef3c7',
  onWarningSurface: '#92400e',
  dangerSurface: '#fee2e2',
  danger: '#b91c1c',
  onDanger: '#ffffff',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0b1220',
  surface: '#151e2e',
  border: '#243044',
  inputBorder: '#64748b',
  track: '#243044',
  text: '#f1f5f9',
  textMuted: '#9aa8bc',
  primary: '#4ade80',
  onPrimary: '#052e16',
  primarySurface: '#123524',
  onPrimarySurface: '#86efac',
  neutralSurface: '#243044',
  onNeutralSurface: '#cbd5e1',
  warningSurface: '#3a2a0c',
  onWarningSurface: '#fcd34d',
  dangerSurface: '#3f1518',
  danger: '#fca5a5',
  onDanger: '#450a0a',
};

export const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS };

export interface ColorPair {
  background: ColorToken;
  foreground: ColorToken;
}

export type Tone = 'primary' | 'neutral' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, ColorPair> = {
  primary: { background: 'primarySurface', foreground: 'onPrimarySurface' },
  neutral: { background: 'neutralSurface', foreground: 'onNeutralSurface' },
  warning: { background: 'warningSurface', foreground: 'onWarningSurface' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
};
