import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAddresses } from '../../hooks/addresses/useAddresses';
import { Button, type ButtonProps } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { ListSkeleton } from '../ListSkeleton';

/** Surrounds the saved addresses with their loading state, empty state and add button. */
export function AddressListLayout({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const { addresses, isLoading } = useAddresses();
  const addButtonProps: ButtonProps = {
    label: 'Add an address',
    icon: 'plus',
    onPress: () => navigation.navigate('AddressForm', { address: null }),
  };
  if (isLoading) {
    return (
      <ListSkeleton accessibilityLabel="Loading your addresses" rowCount={2} />
    );
  }
  if (addresses.length === 0) {
    return (
      <Card>
        <EmptyState
          illustration="parcel"
          title="No saved addresses"
          message="Tell us where to send your orders."
          action={addButtonProps}
        />
      </Card>
    );
  }
  return (
    <>
      {children}
      <Button {...addButtonProps} variant="secondary" />
    </>
  );
}
