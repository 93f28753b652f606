import {
  formatCompactAmount,
  formatFoodSummary,
  type FoodEntry,
} from '@sorrel/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { FoodListRow } from '../../hooks/diary/foodListRows';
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
  const { food, amount } = row;
  const summary = formatFoodSummary(food);
  const amountText = formatCompactAmount(amount, food.unit);
  return (
    <Row gap="xs" align="stretch">
      <Touchable
        feedback="fade"
        aria-label={`${food.name}, ${summary}`}
        onPress={() => onOpen(row)}
        style={styles.details}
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
          style={styles.addButton}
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
  details: {
    flex: 1,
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
  amount: { fontSize: 12, lineHeight: 16 },
});
