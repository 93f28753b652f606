import { MEAL_LABELS, MEALS } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../Chip';
import { MEAL_ICONS } from '../diary/mealIcons';
import type { MealSelectorProps } from '../diary/MealSelector';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

export function MealMenu({ meal, onChange }: MealSelectorProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        isSelected
        label={MEAL_LABELS[meal]}
        accessibilityLabel={`Meal: ${MEAL_LABELS[meal]}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title="Which meal?"
        onClose={() => setIsOpen(false)}
      >
        <View>
          {MEALS.map(option => (
            <ListRow
              key={option}
              icon={MEAL_ICONS[option]}
              title={MEAL_LABELS[option]}
              accessibilityLabel={`${MEAL_LABELS[option]}${option === meal ? ', selected' : ''}`}
              trailing={
                option === meal ? (
                  <Icon name="check-circle" />
                ) : (
                  <Icon name="circle-outline" color="inputBorder" />
                )
              }
              onPress={() => {
                onChange(option);
                setIsOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
