import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { LoadFailureCard } from '../../components/orders/LoadFailureCard';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { ProductGrid } from '../../components/shop/ProductGrid';
import { ViewBasketButton } from '../../components/shop/ViewBasketButton';
import { useBasket } from '../../hooks/shop/useBasket';
import { useSupplements } from '../../hooks/shop/useSupplements';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/routes';

export function SupplementsScreen({
  navigation,
}: RootScreenProps<'Supplements'>): ReactNode {
  const { data: products = null, isError, refetch } = useSupplements();
  const isOnline = useIsOnline();
  const { items } = useBasket();
  const header = (
    <ScreenHeader title="Supplements">
      <IconButton
        icon="basket-outline"
        accessibilityLabel="Open basket"
        onPress={() => navigation.navigate('Basket')}
      />
    </ScreenHeader>
  );
  const footer = items.length > 0 ? <ViewBasketButton /> : null;

  if (products === null && (isError || !isOnline)) {
    return (
      <ScrollScreen header={header} footer={footer}>
        <LoadFailureCard subject="the shop" onRetry={refetch} />
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      {header}
      <ProductGrid products={products} />
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </Screen>
  );
}
