import {
  Alert,
  Badge,
  Card,
  createTheme,
  defaultVariantColorsResolver,
  InputWrapper,
  Modal,
  Table,
  type VariantColorsResolver,
} from '@mantine/core';

const FONT_FAMILY = 'Literata, Georgia, serif';

// Filled colours are pale in the dark scheme, where Mantine's white label lacks contrast.
const resolveVariantColors: VariantColorsResolver = input => {
  const colors = defaultVariantColorsResolver(input);
  return input.variant === 'filled'
    ? { ...colors, color: 'var(--mantine-primary-color-contrast)' }
    : colors;
};

export const theme = createTheme({
  primaryColor: 'green',
  primaryShade: { light: 7, dark: 4 },
  black: '#0f172a',
  colors: {
    green: [
      '#ecfdf5',
      '#dcfce7',
      '#bbf7d0',
      '#86efac',
      '#4ade80',
      '#22c55e',
      '#059669',
      '#047857',
      '#065f46',
      '#052e16',
    ],
    dark: [
      '#f1f5f9',
      '#cbd5e1',
      '#9aa8bc',
      '#64748b',
      '#334155',
      '#243044',
      '#1e293b',
      '#151e2e',
      '#0f172a',
      '#0b1220',
    ],
  },
  variantColorResolver: resolveVariantColors,
  fontFamily: FONT_FAMILY,
  fontSizes: {
    xs: '0.8125rem',
    sm: '0.875rem',
    md: '0.9375rem',
    lg: '1.125rem',
    xl: '1.375rem',
  },
  headings: {
    fontFamily: FONT_FAMILY,
    sizes: {
      h1: { fontSize: '1.375rem', lineHeight: '1.3' },
      h2: { fontSize: '1.125rem', lineHeight: '1.35' },
    },
  },
  spacing: {
    xs: '0.375rem',
    sm: '0.625rem',
    md: '1rem',
    lg: '1.5rem',
    xl: '2rem',
  },
  radius: { md: '0.75rem', lg: '1rem' },
  defaultRadius: 'md',
  shadows: { xs: '0 1px 4px rgb(15 23 42 / 6%)' },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Alert: Alert.extend({
      defaultProps: { py: 'sm' },
      styles: { root: { flexShrink: 0 } },
    }),
    Badge: Badge.extend({
      defaultProps: {
        variant: 'light',
        size: 'lg',
        tt: 'none',
        fw: 600,
        fz: 'xs',
        lts: 0,
        miw: 'max-content',
      },
    }),
    Card: Card.extend({
      defaultProps: {
        radius: 'lg',
        shadow: 'xs',
        bd: '1px solid var(--color-border)',
        bg: 'var(--mantine-color-body)',
      },
    }),
    InputWrapper: InputWrapper.extend({
      styles: {
        label: { marginBottom: 4, fontWeight: 600 },
        description: {
          marginBottom: 6,
          fontSize: 'var(--mantine-font-size-xs)',
        },
        error: { fontSize: 'var(--mantine-font-size-xs)' },
      },
    }),
    Modal: Modal.extend({
      defaultProps: {
        centered: true,
        radius: 'lg',
        padding: 'lg',
        closeOnClickOutside: false,
        closeButtonProps: { 'aria-label': 'Close' },
        // The dialog's <header> would otherwise be a banner landmark.
        attributes: { header: { role: 'none' } },
      },
      styles: {
        title: { fontSize: 'var(--mantine-font-size-lg)', fontWeight: 700 },
      },
    }),
    Table: Table.extend({
      defaultProps: {
        borderColor: 'var(--color-border)',
        verticalSpacing: 'sm',
      },
    }),
  },
});
