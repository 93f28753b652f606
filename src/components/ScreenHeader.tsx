import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { HeaderBar } from './HeaderBar';

interface ScreenHeaderProps {
  title: string;
  /** Controls at the right. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <HeaderBar>
      <BackButton />
      <AppText isFlexible role="heading" variant="subheading">
        {title}
      </AppText>
      {children}
    </HeaderBar>
  );
}
