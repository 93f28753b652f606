import { capitalizeFirstLetter, formatShortDate } from '@sorrel/domain';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { AddedFoodFooter } from '../../components/addFood/AddedFoodFooter';
import { FoodListView } from '../../components/addFood/FoodListView';
import {
  FoodSearchBar,
  type FoodSearchBarHandle,
} from '../../components/addFood/FoodSearchBar';
import { MealMenu } from '../../components/addFood/MealMenu';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { FoodListRow } from '../../hooks/diary/foodListRows';
import { useFoodList } from '../../hooks/diary/useFoodList';
import { useQuickAdd } from '../../hooks/diary/useQuickAdd';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../../navigation/routes';

export function AddFoodScreen({
  navigation,
  route,
}: RootScreenProps<'AddFood'>): ReactNode {
  const slot = route.params;
  const today = useToday();
  const searchBarRef = useRef<FoodSearchBarHandle>(null);
  const [query, setQuery] = useState('');
  const list = useFoodList(query);
  const selectQuery = useCallback(
    () => searchBarRef.current?.selectQuery(),
    [],
  );
  const openPortion = useCallback(
    ({ food, amount }: FoodListRow) =>
      navigation.navigate('Portion', { ...slot, food, amount }),
    [navigation, slot],
  );
  const quickAdd = useQuickAdd(slot, selectQuery);

  return (
    <Screen>
      <ScreenHeader
        title={
          slot.date === today
            ? 'Add food'
            : `Add to ${formatShortDate(slot.date, today)}`
        }
      >
        <MealMenu
          meal={slot.meal}
          onChange={meal => navigation.setParams({ meal })}
        />
      </ScreenHeader>
      <FoodSearchBar
        ref={searchBarRef}
        query={query}
        onChangeQuery={setQuery}
        onScan={() => navigation.navigate('Scan', slot)}
      />
      <FoodListView
        list={list}
        quickAdd={quickAdd}
        onOpenRow={openPortion}
        onCreateFood={() =>
          navigation.navigate('CustomFood', {
            ...slot,
            name: capitalizeFirstLetter(list.searchText),
            barcode: list.barcode ?? '',
          })
        }
      />
      <AddedFoodFooter quickAdd={quickAdd} onDone={navigation.popToTop} />
    </Screen>
  );
}
