import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

interface TabHeaderProps {
  title?: string;
  /** Content after the title, or in place of it. */
  children?: ReactNode;
}

/** The header of a tab's first screen. */
export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      {title !== undefined && (
        <AppText isFlexible role="heading" variant="title">
          {title}
        </AppText>
      )}
      {children}
      <IconButton
        icon="cog-outline"
        accessibilityLabel="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </HeaderBar>
  );
}
