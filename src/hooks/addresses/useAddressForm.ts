import { yupResolver } from '@hookform/resolvers/yup';
import {
  addressInputSchema,
  type Address,
  type DeliveryAddress,
} from '@sorrel/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { useShowToast } from '../../context/ToastContext';
import { useRecordStore } from '../sync/useRecordStore';
import { useStorageWrite } from '../useStorageWrite';
import { useAddresses } from './useAddresses';

const EMPTY_ADDRESS: DeliveryAddress = {
  line1: '',
  line2: '',
  town: '',
  postcode: '',
};

interface AddressFormState {
  form: UseFormReturn<DeliveryAddress>;
  /** True once the address is saved or deleted. */
  isFinished: boolean;
  saveAddress: () => Promise<void>;
  deleteAddress: (address: Address) => Promise<void>;
}

/** Edits savedAddress, or adds an address and selects it when that is null. */
export function useAddressForm(savedAddress: Address | null): AddressFormState {
  const recordStore = useRecordStore();
  const runStorageWrite = useStorageWrite();
  const showToast = useShowToast();
  const { selectAddress } = useAddresses();
  const [id] = useState(() => savedAddress?.id ?? generateUuid());
  const [isFinished, setIsFinished] = useState(false);
  const form = useForm<DeliveryAddress>({
    resolver: yupResolver(addressInputSchema),
    defaultValues: savedAddress ?? EMPTY_ADDRESS,
  });

  const saveAddress = form.handleSubmit(
    async ({ line1, line2, town, postcode }) => {
      const address: Address = {
        id,
        line1,
        line2,
        town,
        postcode,
        country: 'GB',
      };
      if (
        await runStorageWrite(() =>
          recordStore.saveRecords('addresses', [address]),
        )
      ) {
        if (savedAddress === null) {
          selectAddress(id);
        }
        setIsFinished(true);
      }
    },
  );

  async function deleteAddress(address: Address): Promise<void> {
    if (
      await runStorageWrite(() =>
        recordStore.deleteRecords('addresses', [address]),
      )
    ) {
      showToast({
        message: 'Address deleted',
        action: {
          label: 'Undo',
          onPress: () =>
            runStorageWrite(() =>
              recordStore.saveRecords('addresses', [address]),
            ),
        },
      });
      setIsFinished(true);
    }
  }

  return { form, isFinished, saveAddress, deleteAddress };
}
