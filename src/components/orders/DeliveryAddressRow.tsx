import { listAddressLines, type DeliveryAddress } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { ListRow } from '../ListRow';

export function DeliveryAddressRow({
  address,
}: {
  address: DeliveryAddress;
}): ReactNode {
  return (
    <ListRow
      icon="map-marker-outline"
      title="Delivery address"
      subtitle={listAddressLines(address).join(', ')}
    />
  );
}
