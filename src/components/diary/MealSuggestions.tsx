import {
  formatMealName,
  formatShortAmount,
  type MealSlot,
  type MeasuredFood,
} from '@sorrel/domain';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CARD_GAP, SPACING } from '../../constants/layout';
import { useDiaryWriter } from '../../hooks/diary/useDiaryWriter';
import { useMealSuggestions } from '../../hooks/diary/useMealSuggestions';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { SuggestionTile } from './SuggestionTile';

interface MealSuggestionsProps extends MealSlot {
  isToday: boolean;
}

/** One-tap shortcuts for an empty meal. */
export function MealSuggestions(props: MealSuggestionsProps): ReactNode {
  const { usualFoods, previousDayFoods } = useMealSuggestions(props);
  if (usualFoods.length === 0 && previousDayFoods.length === 0) {
    return null;
  }
  return (
    <SuggestionList
      {...props}
      usualFoods={usualFoods}
      previousDayFoods={previousDayFoods}
    />
  );
}

interface SuggestionListProps extends MealSuggestionsProps {
  usualFoods: MeasuredFood[];
  previousDayFoods: MeasuredFood[];
}

const SuggestionList = memo(function SuggestionList({
  date,
  meal,
  isToday,
  usualFoods,
  previousDayFoods,
}: SuggestionListProps): ReactNode {
  const { addFoodsWithUndo } = useDiaryWriter();
  const runSingleFlight = useSingleFlight();
  const mealName = formatMealName(meal);
  const repeatTitle = isToday ? 'Same as yesterday' : 'Same as the day before';
  const previousDayNames = previousDayFoods
    .map(({ food }) => food.name)
    .join(', ');

  function addFoods(items: MeasuredFood[]): Promise<void> {
    return runSingleFlight(() =>
      addFoodsWithUndo(items, { date, meal }, `Added to ${mealName}`),
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {previousDayFoods.length > 0 && (
        <SuggestionTile
          icon="repeat"
          title={repeatTitle}
          subtitle={previousDayNames}
          accessibilityLabel={`${repeatTitle} for ${mealName}: ${previousDayNames}`}
          onPress={() => addFoods(previousDayFoods)}
        />
      )}
      {usualFoods.map(item => {
        const amountText = formatShortAmount(item.amount, item.food.unit);
        return (
          <SuggestionTile
            key={item.food.id}
            icon="plus"
            title={item.food.name}
            subtitle={amountText}
            accessibilityLabel={`Add ${item.food.name}, ${amountText}, to ${mealName}`}
            onPress={() => addFoods([item])}
          />
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.md },
  content: { gap: 8, paddingHorizontal: SPACING.md, paddingBottom: CARD_GAP },
});
