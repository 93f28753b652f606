import { useNavigation } from '@react-navigation/native';
import {
  formatAmount,
  formatDecimal,
  formatKcal,
  type FoodEntry,
} from '@sorrel/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { TextColumn } from '../TextColumn';
import { Touchable } from '../Touchable';

export const EntryRow = memo(function EntryRow({
  entry,
}: {
  entry: FoodEntry;
}): ReactNode {
  const navigation = useNavigation();
  const { name, detail, unit } = entry.foodSnapshot;
  const details = [
    detail,
    formatAmount(entry, unit),
    formatKcal(entry.macros.kcal),
  ].filter(Boolean);
  const protein = `${formatDecimal(entry.macros.proteinG, 1)} g`;
  return (
    <Touchable
      feedback="fade"
      aria-label={`${name}, ${details.join(', ')}, ${protein} protein`}
      accessibilityHint="Edits this entry"
      onPress={() => navigation.navigate('EditEntry', { entry })}
      style={styles.row}
    >
      <TextColumn minWidth={100}>
        <AppText>{name}</AppText>
        <AppText variant="caption" color="textMuted">
          {details.join(' · ')}
        </AppText>
      </TextColumn>
      <Column align="flex-end">
        <AppText variant="label">{protein}</AppText>
        <AppText variant="caption" color="textMuted">
          protein
        </AppText>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
