import type { Food } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useRecords } from '../../hooks/sync/useRecords';
import { useRecordStore } from '../../hooks/sync/useRecordStore';
import { useStorageWrite } from '../../hooks/useStorageWrite';
import { IconButton } from '../IconButton';

export function FavoriteButton({ food }: { food: Food }): ReactNode {
  const { clock, haptics } = useServices();
  const store = useRecordStore();
  const runStorageWrite = useStorageWrite();
  const favorite = useRecords('favoriteFoods').records.find(
    ({ id }) => id === food.id,
  );

  function toggleFavorite(): Promise<void> {
    haptics.playEffect('selection');
    return favorite
      ? store.deleteRecords('favoriteFoods', [favorite])
      : store.saveRecords('favoriteFoods', [
          { id: food.id, food, createdAt: clock.getNowMs() },
        ]);
  }

  return (
    <IconButton
      icon={favorite ? 'star' : 'star-outline'}
      accessibilityLabel={
        favorite ? 'Remove from favourites' : 'Add to favourites'
      }
      onPress={() => runStorageWrite(toggleFavorite)}
    />
  );
}
