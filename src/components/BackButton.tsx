import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from './IconButton';

/** Goes back one screen unless onPress is set. */
export function BackButton({ onPress }: { onPress?: () => void }): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      iconSize={26}
      accessibilityLabel="Back"
      onPress={onPress ?? navigation.goBack}
    />
  );
}
