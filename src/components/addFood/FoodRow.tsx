import { formatFoodSummary } from '@sorrel/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { FoodListRow } from '../../hooks/diary/foodListRows';
import type { QuickAdd } from '../../hooks/diary/useQuickAdd';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { getFoodIcon } from './foodIcons';
import { QuickAddButton } from './QuickAddButton';

interface FoodRowProps {
  row: FoodListRow;
  quickAdd: QuickAdd;
  onOpen: (row: FoodListRow) => void;
}

/** Memoized, so that a keystroke re-renders no row until the results change. */
export const FoodRow = memo(function FoodRow({
  row,
  quickAdd,
  onOpen,
}: FoodRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const { food } = row;
  const summary = formatFoodSummary(food);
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
      {row.canQuickAdd && <QuickAddButton item={row} quickAdd={quickAdd} />}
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
});
