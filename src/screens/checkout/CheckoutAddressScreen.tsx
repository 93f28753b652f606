import { addressInputSchema, listAddressLines } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { AddressListLayout } from '../../components/addresses/AddressListLayout';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CheckoutStepLayout } from '../../components/checkout/CheckoutStepLayout';
import { RadioOption } from '../../components/checkout/RadioOption';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { useAddresses } from '../../hooks/addresses/useAddresses';
import { useCheckoutQuote } from '../../hooks/checkout/useCheckoutQuote';
import type { RootScreenProps } from '../../navigation/routes';

export function CheckoutAddressScreen({
  navigation,
  route,
}: RootScreenProps<'CheckoutAddress'>): ReactNode {
  const { checkout, isEditing = false } = route.params;
  const { addresses, selectedAddress, selectAddress } = useAddresses();
  // Loading the quote here lets the payment step open without a skeleton.
  const { refreshQuote } = useCheckoutQuote(checkout);

  function leaveStep(): void {
    if (isEditing) {
      navigation.goBack();
    } else {
      void refreshQuote();
      navigation.navigate('CheckoutPayment', { checkout });
    }
  }

  return (
    <CheckoutStepLayout
      kind={checkout.kind}
      step="address"
      title="Delivery address"
      introduction="Someone needs to be there to take the parcel."
      footer={
        <Button
          label={isEditing ? 'Done' : 'Continue'}
          variant={selectedAddress === null ? 'secondary' : 'primary'}
          onPress={leaveStep}
        />
      }
    >
      <AddressListLayout>
        <Column role="radiogroup" aria-label="Saved addresses" gap="sm">
          {addresses.map(address => {
            const lines = listAddressLines(address);
            return (
              <RadioOption
                key={address.id}
                label={address.line1}
                accessibilityLabel={lines.join(', ')}
                isSelected={address.id === selectedAddress?.id}
                onSelect={() => selectAddress(address.id)}
                trailing={
                  <IconButton
                    variant="plain"
                    icon="pencil-outline"
                    accessibilityLabel={`Edit ${address.line1}`}
                    onPress={() =>
                      navigation.navigate('AddressForm', { address })
                    }
                  />
                }
              >
                <AppText variant="caption" color="textMuted">
                  {lines.slice(1).join(', ')}
                </AppText>
                {!addressInputSchema.isValidSync(address) && (
                  <AppText variant="caption" weight="semibold" color="danger">
                    This address is incomplete
                  </AppText>
                )}
              </RadioOption>
            );
          })}
        </Column>
      </AddressListLayout>
    </CheckoutStepLayout>
  );
}
