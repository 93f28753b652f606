import type { Address } from '@sorrel/domain';
import { useStore } from 'zustand';
import { useOrderStores } from '../../context/OrdersContext';
import { useOrderOverview } from '../orders/useOrderOverview';
import { useIsFirstPullRunning } from '../sync/useIsFirstPullRunning';
import { useRecords } from '../sync/useRecords';

interface SavedAddresses {
  addresses: readonly Address[];
  isLoading: boolean;
  /** The patient's choice, otherwise the address that was used last. */
  selectedAddress: Address | null;
  selectAddress: (addressId: string) => void;
}

export function useAddresses(): SavedAddresses {
  const { records: addresses, isLoading } = useRecords('addresses');
  const isFirstPullRunning = useIsFirstPullRunning('addresses');
  const { orders } = useOrderOverview();
  const { draftStore } = useOrderStores();
  const selectedId = useStore(draftStore.store, draft => draft.addressId);
  return {
    addresses,
    isLoading: isLoading || (isFirstPullRunning && addresses.length === 0),
    selectedAddress:
      addresses.find(({ id }) => id === selectedId) ??
      addresses.find(({ id }) => id === orders[0]?.addressId) ??
      addresses[0] ??
      null,
    selectAddress: addressId => draftStore.updateDraft({ addressId }),
  };
}
