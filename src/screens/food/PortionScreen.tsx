import { formatMealName } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { v4 as generateUuid } from 'uuid';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { FavoriteButton } from '../../components/portion/FavoriteButton';
import { PortionFields } from '../../components/portion/PortionFields';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useDiaryWriter } from '../../hooks/diary/useDiaryWriter';
import { usePortionForm } from '../../hooks/diary/usePortionForm';
import { useRecords } from '../../hooks/sync/useRecords';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import type { RootScreenProps } from '../../navigation/routes';

export function PortionScreen({
  navigation,
  route,
}: RootScreenProps<'Portion'>): ReactNode {
  const { food, date } = route.params;
  const form = usePortionForm(route.params, route.params.meal);
  // One id per visit, so that a second press cannot add a second entry.
  const [entryId] = useState(() => generateUuid());
  const { buildEntry, addEntriesWithUndo } = useDiaryWriter();
  const runSingleFlight = useSingleFlight();
  const savedFood = useRecords('customFoods').records.find(
    ({ id }) => id === food.id,
  );
  const mealName = formatMealName(form.meal);

  async function addEntry(): Promise<void> {
    const amount = form.submitAmount();
    if (amount === null) {
      return;
    }
    const entry = {
      ...buildEntry({ food, amount }, { date, meal: form.meal }),
      id: entryId,
    };
    if (await addEntriesWithUndo([entry], `Added to ${mealName}`)) {
      navigation.popToTop();
    }
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader title="Portion">
          {savedFood && (
            <IconButton
              icon="pencil-outline"
              accessibilityLabel="Edit this food"
              onPress={() =>
                navigation.navigate('CustomFood', {
                  date,
                  meal: form.meal,
                  savedFood,
                })
              }
            />
          )}
          <FavoriteButton food={food} />
        </ScreenHeader>
      }
      footer={
        <Button
          label={`Add to ${mealName}`}
          onPress={() => runSingleFlight(addEntry)}
        />
      }
    >
      <PortionFields food={food} form={form} date={date} entryId={entryId} />
    </ScrollScreen>
  );
}
