import { useNavigation } from '@react-navigation/native';
import {
  formatDecimal,
  formatKcal,
  formatMealName,
  MEAL_LABELS,
  sumEntries,
  type FoodEntry,
  type MealSlot,
} from '@sorrel/domain';
import { Fragment, memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { CopyMealSheet } from './CopyMealSheet';
import { EntryRow } from './EntryRow';
import { MEAL_ICONS } from './mealIcons';
import { MealSuggestions } from './MealSuggestions';

interface MealCardProps extends MealSlot {
  today: string;
  entries: readonly FoodEntry[];
}

function formatMealTotals(entries: readonly FoodEntry[]): string {
  const { kcal, proteinG } = sumEntries(entries);
  return `${formatKcal(kcal)} · ${formatDecimal(proteinG, 1)} g protein`;
}

// Compares entries by element, so that a save re-renders only its own meal.
function arePropsEqual(previous: MealCardProps, next: MealCardProps): boolean {
  return (
    previous.date === next.date &&
    previous.meal === next.meal &&
    previous.today === next.today &&
    shallow(previous.entries, next.entries)
  );
}

export const MealCard = memo(function MealCard({
  date,
  meal,
  today,
  entries,
}: MealCardProps): ReactNode {
  const navigation = useNavigation();
  const [isCopying, setIsCopying] = useState(false);
  const mealName = formatMealName(meal);
  const isEmpty = entries.length === 0;
  return (
    <Card style={styles.card}>
      <ListRow
        icon={MEAL_ICONS[meal]}
        title={MEAL_LABELS[meal]}
        subtitle={isEmpty ? 'Nothing logged yet' : formatMealTotals(entries)}
        trailing={
          <View style={styles.actions}>
            {!isEmpty && (
              <IconButton
                variant="plain"
                icon="content-copy"
                iconSize={18}
                iconColor="textMuted"
                accessibilityLabel={`Copy ${mealName} to another day`}
                onPress={() => setIsCopying(true)}
              />
            )}
            <IconButton
              variant="plain"
              icon="plus-circle-outline"
              iconSize={28}
              accessibilityLabel={`Add food to ${mealName}`}
              onPress={() => navigation.navigate('AddFood', { date, meal })}
            />
          </View>
        }
      />
      {entries.map(entry => (
        <Fragment key={entry.id}>
          <Divider />
          <EntryRow entry={entry} />
        </Fragment>
      ))}
      {isEmpty && (
        <MealSuggestions date={date} meal={meal} isToday={date === today} />
      )}
      {isCopying && (
        <CopyMealSheet
          sourceMeal={meal}
          entries={entries}
          today={today}
          onClose={() => setIsCopying(false)}
        />
      )}
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  actions: { flexDirection: 'row', marginLeft: -10, marginRight: -10 },
});
