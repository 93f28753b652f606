import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { FormTextField } from '../../components/FormTextField';
import { IconNote } from '../../components/orders/IconNote';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAddressForm } from '../../hooks/addresses/useAddressForm';
import { useGoBackWhenFinished } from '../../hooks/useGoBackWhenFinished';
import type { RootScreenProps } from '../../navigation/routes';

export function AddressFormScreen({
  route,
}: RootScreenProps<'AddressForm'>): ReactNode {
  const { address, focusedField } = route.params;
  const { form, isFinished, saveAddress, deleteAddress } =
    useAddressForm(address);
  useGoBackWhenFinished(isFinished);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={address === null ? 'New address' : 'Edit address'}
        />
      }
      footer={<Button label="Save address" onPress={saveAddress} />}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="line1"
          label="Address line 1"
          autoComplete="street-address"
          textContentType="streetAddressLine1"
          autoCapitalize="words"
          autoFocus={focusedField === 'line1'}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('line2')}
        />
        <FormTextField
          control={form.control}
          name="line2"
          label="Address line 2 (optional)"
          autoComplete="postal-address-extended"
          textContentType="streetAddressLine2"
          autoCapitalize="words"
          autoFocus={focusedField === 'line2'}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('town')}
        />
        <FormTextField
          control={form.control}
          name="town"
          label="Town or city"
          autoComplete="postal-address-locality"
          textContentType="addressCity"
          autoCapitalize="words"
          autoFocus={focusedField === 'town'}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('postcode')}
        />
        <FormTextField
          control={form.control}
          name="postcode"
          label="Postcode"
          autoComplete="postal-code"
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={focusedField === 'postcode'}
          returnKeyType="done"
          onSubmitEditing={() => saveAddress()}
        />
      </Card>
      <IconNote icon="truck-outline" text="We deliver to UK addresses only." />
      {address !== null && (
        <Button
          variant="dangerSecondary"
          size="small"
          icon="trash-can-outline"
          label="Delete address"
          onPress={() => deleteAddress(address)}
        />
      )}
      <DiscardChangesGuard
        hasUnsavedChanges={form.formState.isDirty && !isFinished}
      />
    </ScrollScreen>
  );
}
