@font-face {
  font-family: Literata;
  font-weight: 400;
  src: url('../../../assets/fonts/Literata-Regular.ttf');
}

@font-face {
  font-family: Literata;
  font-weight: 600;
  src: url('../../../assets/fonts/Literata-SemiBold.ttf');
}

@font-face {
  font-family: Literata;
  font-weight: 700;
  src: url('../../../assets/fonts/Literata-Bold.ttf');
}

body {
  background: var(--color-background);
  overflow-wrap: break-word;
}

/* Mantine's default input border is below the 3:1 contrast that WCAG requires. */
:root .mantine-Input-wrapper:not([data-error]) {
  --input-bd: var(--color-input-border);
  --input-bg: var(--mantine-color-body);
}

.mantine-Card-root {
  flex-shrink: 0;
}
