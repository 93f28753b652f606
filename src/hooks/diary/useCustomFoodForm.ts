import { yupResolver } from '@hookform/resolvers/yup';
import {
  buildCustomFood,
  createCustomFoodInput,
  createEmptyCustomFoodInput,
  customFoodInputSchema,
  type CustomFoodInput,
  type Food,
  type SavedFood,
} from '@sorrel/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { useServices } from '../../context/ServicesContext';
import { useRecordStore } from '../sync/useRecordStore';
import { useStorageWrite } from '../useStorageWrite';

/** savedFood is the food to edit; name and barcode prefill a new food. */
export interface CustomFoodFormOptions {
  savedFood?: SavedFood;
  name?: string;
  barcode?: string;
}

type CustomFoodOutcome =
  { status: 'saved'; food: Food } | { status: 'deleted' };

interface CustomFoodForm {
  form: UseFormReturn<CustomFoodInput>;
  /** null until a save or a deletion has succeeded. */
  outcome: CustomFoodOutcome | null;
  saveFood: () => Promise<void>;
  deleteFood: (savedFood: SavedFood) => Promise<void>;
}

export function useCustomFoodForm({
  savedFood,
  name = '',
  barcode = '',
}: CustomFoodFormOptions): CustomFoodForm {
  const { clock } = useServices();
  const store = useRecordStore();
  const runStorageWrite = useStorageWrite();
  const [id] = useState(() => savedFood?.id ?? `custom-${generateUuid()}`);
  const [outcome, setOutcome] = useState<CustomFoodOutcome | null>(null);
  const form = useForm<CustomFoodInput>({
    resolver: yupResolver(customFoodInputSchema),
    defaultValues: savedFood
      ? createCustomFoodInput(savedFood.food)
      : createEmptyCustomFoodInput(name, barcode),
  });

  async function saveInput(input: CustomFoodInput): Promise<void> {
    const food = buildCustomFood(id, input);
    const record = {
      id,
      food,
      createdAt: savedFood?.createdAt ?? clock.getNowMs(),
    };
    if (
      await runStorageWrite(() => store.saveRecords('customFoods', [record]))
    ) {
      setOutcome({ status: 'saved', food });
    }
  }

  async function deleteFood(record: SavedFood): Promise<void> {
    const isDeleted = await runStorageWrite(async () => {
      const favorites = await store.readRecords('favoriteFoods');
      await store.deleteRecords(
        'favoriteFoods',
        favorites.filter(favorite => favorite.id === record.id),
      );
      await store.deleteRecords('customFoods', [record]);
    });
    if (isDeleted) {
      setOutcome({ status: 'deleted' });
    }
  }

  return { form, outcome, saveFood: form.handleSubmit(saveInput), deleteFood };
}
