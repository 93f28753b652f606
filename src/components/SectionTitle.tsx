import type { ReactNode } from 'react';
import { AppText } from './AppText';

/** The muted heading above a group of rows. */
export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText
      role="heading"
      variant="caption"
      weight="semibold"
      color="textMuted"
    >
      {title}
    </AppText>
  );
}
