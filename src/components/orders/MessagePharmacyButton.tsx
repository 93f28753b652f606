import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../Button';

export function MessagePharmacyButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      size="small"
      icon="message-text-outline"
      label="Message the pharmacy"
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'MessagesTab' }, { pop: true })
      }
    />
  );
}
