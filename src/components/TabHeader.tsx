import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';

interface TabHeaderProps {
  title?: string;
  /** Content after the title, or in place of it. */
  children?: ReactNode;
}

/** The header of a tab's first screen. */
export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <HeaderBar>
      {title !== undefined && (
        <AppText isFlexible role="heading" variant="title">
          {title}
        </AppText>
      )}
      {children}
    </HeaderBar>
  );
}
