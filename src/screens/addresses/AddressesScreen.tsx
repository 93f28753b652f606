import { listAddressLines } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { AddressListLayout } from '../../components/addresses/AddressListLayout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { IconNote } from '../../components/orders/IconNote';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SyncStatusBanner } from '../../components/SyncStatusBanner';
import { useAddresses } from '../../hooks/addresses/useAddresses';
import type { RootScreenProps } from '../../navigation/routes';

export function AddressesScreen({
  navigation,
}: RootScreenProps<'Addresses'>): ReactNode {
  const { addresses } = useAddresses();
  return (
    <ScrollScreen header={<ScreenHeader title="Delivery addresses" />}>
      <SyncStatusBanner />
      <AddressListLayout>
        <ListCard>
          {addresses.map(address => (
            <ListRow
              key={address.id}
              icon="map-marker-outline"
              title={address.line1}
              subtitle={listAddressLines(address).slice(1).join(', ')}
              onPress={() => navigation.navigate('AddressForm', { address })}
            />
          ))}
        </ListCard>
        <IconNote
          icon="information-outline"
          text="Changes apply to new orders. To redirect one you've paid for, message the pharmacy team."
        />
      </AddressListLayout>
    </ScrollScreen>
  );
}
