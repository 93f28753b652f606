import {
  formatCompactAmount,
  formatFoodSummary,
  type FoodEntry,
} from '@sorrel/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import type { FoodListRow } from '../../hooks/diary/foodListRows';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { getFoodIcon } from './foodIcons';

interface FoodRowProps {
  row: FoodListRow;
  addedEntry: FoodEntry | undefined;
  onAdd: (row: FoodListRow) => void;
  onUndo: (entry: FoodEntry) => void;
  onOpen: (row: FoodListRow) => void;
}

/** Memoized, so that logging a food re-renders only its own row. */
export const FoodRow = memo(function FoodRow({
  row,
  addedEntry,
  onAdd,
  onUndo,
  onOpen,
}: FoodRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const { food, amount } = row;
  const summary = formatFoodSummary(food);
  const amountText = formatCompactAmount(amount, food.unit);
  return (
    <Row canWrap={hasLargeText} align="stretch" style={styles.row}>
      <Touchable
        feedback="fade"
        aria-label={`${food.name}, ${summary}`}
        onPress={() => onOpen(row)}
        style={[
          styles.details,
          hasLargeText ? styles.fullWidth : styles.flexible,
        ]}
      >
        <IconDisc icon={getFoodIcon(row)} />
        <Column isFlexible>
          <AppText variant="label">{food.name}</AppText>
          <AppText variant="caption" color="textMuted">
            {summary}
          </AppText>
        </Column>
        {!row.canQuickAdd && <Icon name="chevron-right" color="textMuted" />}
      </Touchable>
      {row.canQuickAdd && (
        <Touchable
          aria-label={`${addedEntry ? 'Remove' : 'Add'} ${food.name}, ${amountText}`}
          onPress={() => (addedEntry ? onUndo(addedEntry) : onAdd(row))}
          style={hasLargeText ? styles.stackedAddButton : styles.addButton}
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
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { rowGap: 0, columnGap: SPACING.xs },
  flexible: { flex: 1 },
  fullWidth: { width: '100%' },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  addButton: {
    width: '22%',
    minWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  stackedAddButton: {
    width: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  amount: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
});
