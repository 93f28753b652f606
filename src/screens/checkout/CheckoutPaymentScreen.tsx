import {
  formatPrice,
  hasUnappliedChanges,
  type MissingCheckoutField,
} from '@sorrel/domain';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { CheckoutStepLayout } from '../../components/checkout/CheckoutStepLayout';
import { CheckoutSummaryCard } from '../../components/checkout/CheckoutSummaryCard';
import { MissingFieldsPanel } from '../../components/checkout/MissingFieldsPanel';
import { PaymentConfirming } from '../../components/checkout/PaymentConfirming';
import { PaymentFailureBanner } from '../../components/checkout/PaymentFailureBanner';
import { QuoteNotices } from '../../components/checkout/QuoteNotices';
import { ListSkeleton } from '../../components/ListSkeleton';
import { IconNote } from '../../components/orders/IconNote';
import { LoadFailureCard } from '../../components/orders/LoadFailureCard';
import { OrderTotalCard } from '../../components/orders/OrderTotalCard';
import { useServices } from '../../context/ServicesContext';
import { useCheckoutExit } from '../../hooks/checkout/useCheckoutExit';
import { useCheckoutQuote } from '../../hooks/checkout/useCheckoutQuote';
import { useCheckoutReview } from '../../hooks/checkout/useCheckoutReview';
import { usePayment } from '../../hooks/checkout/usePayment';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/routes';

export function CheckoutPaymentScreen({
  navigation,
  route,
}: RootScreenProps<'CheckoutPayment'>): ReactNode {
  const { checkout } = route.params;
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { quote, hasFailed, refreshQuote } = useCheckoutQuote(checkout);
  const review = useCheckoutReview(checkout.kind, quote);
  const { paidOrder, isSubmitting, isConfirming, failure, submitPayment } =
    usePayment(checkout, refreshQuote);
  const { paymentInput, missingFields, savedAnswers, address } = review;
  useCheckoutExit({
    isSubmitting,
    paidOrder,
    hasUnappliedChanges:
      paidOrder !== null &&
      hasUnappliedChanges(paidOrder, {
        items: checkout.items,
        checkIn: savedAnswers,
        address,
      }),
  });

  useEffect(() => {
    if (failure !== null) {
      haptics.playEffect('error');
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
  }, [failure, haptics]);

  function openCheckIn(focusedField?: string): void {
    navigation.navigate('CheckIn', { checkout, isEditing: true, focusedField });
  }

  function openField({ step, field }: MissingCheckoutField): void {
    if (step === 'checkIn') {
      openCheckIn(field);
    } else {
      navigation.navigate('AddressForm', {
        address,
        focusedField: field,
      });
    }
  }

  function removeItem(sku: string): void {
    navigation.setParams({
      checkout: {
        ...checkout,
        items: checkout.items.filter(item => item.sku !== sku),
      },
    });
  }

  if (isConfirming) {
    return <PaymentConfirming />;
  }
  return (
    <CheckoutStepLayout
      kind={checkout.kind}
      step="payment"
      title="Review and pay"
      scrollViewRef={scrollViewRef}
      footer={
        <Button
          icon="lock-outline"
          label={
            quote === null ? 'Pay' : `Pay ${formatPrice(quote.totalPence)}`
          }
          isDisabled={!isSubmitting && (paymentInput === null || !isOnline)}
          isLoading={isSubmitting}
          onPress={() => paymentInput && submitPayment(paymentInput)}
        />
      }
    >
      {failure !== null && quote?.isPaymentAvailable && (
        <PaymentFailureBanner failure={failure} />
      )}
      {quote && <QuoteNotices quote={quote} onRemoveItem={removeItem} />}
      {missingFields.length > 0 && (
        <MissingFieldsPanel fields={missingFields} onOpenField={openField} />
      )}
      <View style={isSubmitting && styles.disabled}>
        <CheckoutSummaryCard
          kind={checkout.kind}
          review={review}
          cards={quote?.cards ?? []}
          onEditCheckIn={openCheckIn}
          onEditAddress={() =>
            navigation.navigate('CheckoutAddress', {
              checkout,
              isEditing: true,
            })
          }
        />
      </View>
      {quote && <OrderTotalCard items={quote.items} />}
      {!quote && isOnline && hasFailed && (
        <LoadFailureCard subject="your total" onRetry={refreshQuote} />
      )}
      {!quote && isOnline && !hasFailed && (
        <ListSkeleton accessibilityLabel="Loading your total" rowCount={2} />
      )}
      <IconNote
        icon="shield-check-outline"
        text="A pharmacist reviews your order within 24 hours. If it isn't approved, you get a full refund."
      />
    </CheckoutStepLayout>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.6, pointerEvents: 'none' },
});
