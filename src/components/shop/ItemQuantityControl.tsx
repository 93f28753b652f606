import { MAX_ITEM_QUANTITY, type OrderItem } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../../constants/layout';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface ItemQuantityControlProps {
  item: OrderItem;
  onChange: (qty: number) => void;
}

export function ItemQuantityControl({
  item: { name, qty },
  onChange,
}: ItemQuantityControlProps): ReactNode {
  const styles = useStyles();
  const isAtMaximum = qty >= MAX_ITEM_QUANTITY;
  return (
    <View style={styles.control}>
      <IconButton
        variant="tonal"
        icon={qty === 1 ? 'trash-can-outline' : 'minus'}
        iconSize={20}
        accessibilityLabel={qty === 1 ? `Remove ${name}` : `One fewer ${name}`}
        onPress={() => onChange(qty - 1)}
      />
      <AppText
        aria-label={`Quantity ${qty}`}
        aria-live="polite"
        weight="bold"
        align="center"
        color="onPrimarySurface"
        style={styles.quantity}
      >
        {isAtMaximum ? `${qty} max` : qty}
      </AppText>
      <IconButton
        variant="tonal"
        icon="plus"
        iconSize={20}
        accessibilityLabel={`One more ${name}`}
        isDisabled={isAtMaximum}
        onPress={() => onChange(qty + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primarySurface,
  },
  quantity: { minWidth: 20 },
}));
