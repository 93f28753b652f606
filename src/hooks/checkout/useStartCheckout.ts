import { useNavigation } from '@react-navigation/native';
import type { Order, OrderItem, OrderKind } from '@sorrel/domain';
import { useOrderStores } from '../../context/OrdersContext';

/** What is being bought. Each checkout step passes it to the next. */
export interface Checkout {
  orderId: string;
  kind: OrderKind;
  /** At their earlier prices. Empty for a new treatment order. */
  items: OrderItem[];
}

interface CheckoutLauncher {
  startCheckout: (checkout: Checkout) => void;
  /** A treatment order resumes at its check-in, which must be confirmed again. */
  resumeCheckout: (order: Order) => void;
}

export function useStartCheckout(): CheckoutLauncher {
  const navigation = useNavigation();
  const { draftStore } = useOrderStores();

  function startCheckout(checkout: Checkout): void {
    if (checkout.kind === 'treatment') {
      navigation.navigate('CheckIn', { checkout });
    } else {
      navigation.navigate('CheckoutAddress', { checkout });
    }
  }

  function resumeCheckout({ id, kind, items, addressId }: Order): void {
    if (draftStore.store.getState().addressId === null) {
      draftStore.updateDraft({ addressId });
    }
    startCheckout({ orderId: id, kind, items });
  }

  return { startCheckout, resumeCheckout };
}
