import { toCallableError, type Order } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { useStartCheckout } from '../../hooks/checkout/useStartCheckout';
import { useCancelOrder } from '../../hooks/orders/useCancelOrder';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Column } from '../Column';
import { ConfirmationSheet } from '../ConfirmationSheet';

function describeCancelFailure(error: Error): string {
  switch (toCallableError(error).reason) {
    case 'payment_pending':
      return "We're still confirming a payment for it. Try again in a few minutes.";
    case 'invalid_transition':
      return "It's already been paid. Message the pharmacy team if you no longer want it.";
    default:
      return 'Check your connection and try again.';
  }
}

export function UnpaidOrderActions({ order }: { order: Order }): ReactNode {
  const { resumeCheckout } = useStartCheckout();
  const cancellation = useCancelOrder(order.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    cancellation.reset();
    setIsSheetOpen(true);
  }

  return (
    <Column gap="xs">
      <Button label="Finish and pay" onPress={() => resumeCheckout(order)} />
      <Button
        variant="text"
        size="small"
        label="Cancel order"
        onPress={openSheet}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        icon="cancel"
        title="Cancel this order?"
        message="You haven't been charged for it, and you can start a new one afterwards."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep order"
        isConfirming={cancellation.isPending}
        onConfirm={cancellation.mutate}
        onCancel={() => setIsSheetOpen(false)}
      >
        {cancellation.isError && (
          <Banner
            tone="danger"
            title="We couldn't cancel your order"
            message={describeCancelFailure(cancellation.error)}
          />
        )}
      </ConfirmationSheet>
    </Column>
  );
}
