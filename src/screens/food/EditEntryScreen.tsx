import { createFoodEntry, getMeasuredFood } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { IconButton } from '../../components/IconButton';
import { FavoriteButton } from '../../components/portion/FavoriteButton';
import { PortionFields } from '../../components/portion/PortionFields';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useDiaryWriter } from '../../hooks/diary/useDiaryWriter';
import { usePortionForm } from '../../hooks/diary/usePortionForm';
import { useGoBackWhenFinished } from '../../hooks/useGoBackWhenFinished';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import type { RootScreenProps } from '../../navigation/routes';

export function EditEntryScreen({
  route,
}: RootScreenProps<'EditEntry'>): ReactNode {
  const { entry } = route.params;
  const food = entry.foodSnapshot;
  const form = usePortionForm(getMeasuredFood(entry), entry.meal);
  const { saveEntries, deleteEntryWithUndo } = useDiaryWriter();
  const runSingleFlight = useSingleFlight();
  const [isFinished, setIsFinished] = useState(false);
  useGoBackWhenFinished(isFinished);
  const hasChanges =
    form.meal !== entry.meal || form.amount?.grams !== entry.grams;

  async function saveChanges(): Promise<void> {
    const amount = form.submitAmount();
    if (amount === null) {
      return;
    }
    const editedEntry = createFoodEntry(
      { food, amount },
      { ...entry, meal: form.meal },
    );
    if (await saveEntries([editedEntry])) {
      setIsFinished(true);
    }
  }

  async function deleteEntry(): Promise<void> {
    if (await deleteEntryWithUndo(entry)) {
      setIsFinished(true);
    }
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader title="Edit entry">
          <FavoriteButton food={food} />
          <IconButton
            icon="trash-can-outline"
            iconColor="danger"
            accessibilityLabel="Delete entry"
            onPress={() => runSingleFlight(deleteEntry)}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          label="Save changes"
          onPress={() => runSingleFlight(saveChanges)}
        />
      }
    >
      <PortionFields
        food={food}
        form={form}
        date={entry.date}
        entryId={entry.id}
      />
      <DiscardChangesGuard hasUnsavedChanges={hasChanges && !isFinished} />
    </ScrollScreen>
  );
}
