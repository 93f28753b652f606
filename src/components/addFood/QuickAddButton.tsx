import { formatCompactAmount, type MeasuredFood } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { useAddedEntry, type QuickAdd } from '../../hooks/diary/useQuickAdd';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface QuickAddButtonProps {
  item: MeasuredFood;
  quickAdd: QuickAdd;
}

/** Logs the amount that it shows; a second press removes that entry. */
export function QuickAddButton({
  item,
  quickAdd,
}: QuickAddButtonProps): ReactNode {
  const { food, amount } = item;
  const hasLargeText = useHasLargeText();
  const addedEntry = useAddedEntry(quickAdd, item);
  const amountText = formatCompactAmount(amount, food.unit);
  return (
    <Touchable
      aria-label={`${addedEntry ? 'Remove' : 'Add'} ${food.name}, ${amountText}`}
      onPress={() =>
        addedEntry ? quickAdd.undoEntry(addedEntry) : quickAdd.addFood(item)
      }
      style={hasLargeText ? styles.stackedButton : styles.button}
    >
      <Icon
        name={addedEntry ? 'check-circle' : 'plus-circle-outline'}
        size={27}
      />
      <AppText
        variant="caption"
        color="textMuted"
        align="center"
        style={styles.amount}
      >
        {amountText}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: '22%',
    minWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  stackedButton: {
    width: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  amount: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
});
