import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, SPACING } from '../../constants/layout';
import type {
  FoodListRow,
  FoodSectionKind,
} from '../../hooks/diary/foodListRows';
import type { FoodList } from '../../hooks/diary/useFoodList';
import type { QuickAdd } from '../../hooks/diary/useQuickAdd';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ListCardSegment } from '../ListCardSegment';
import { OfflineBanner } from '../OfflineBanner';
import { SectionTitle } from '../SectionTitle';
import { FoodListFooter } from './FoodListFooter';
import { FoodRow } from './FoodRow';

const SECTION_TITLES: Record<FoodSectionKind, string> = {
  favorite: 'Favourites',
  recent: 'Recent',
  custom: 'Added by you',
  own: 'Your foods',
  generic: 'UK foods',
  branded: 'Brands',
  more: 'More results',
};

interface FoodListViewProps {
  list: FoodList;
  quickAdd: QuickAdd;
  onOpenRow: (row: FoodListRow) => void;
  onCreateFood: () => void;
}

export function FoodListView({
  list,
  quickAdd,
  onOpenRow,
  onCreateFood,
}: FoodListViewProps): ReactNode {
  const listRef = useRef<FlashListRef<FoodListRow>>(null);
  const insets = useSafeAreaInsets();
  // Android cannot drag a list that fits its frame, even when the keyboard covers its end.
  const keyboardHeight = useKeyboardState(state => state.height);
  const isOnline = useIsOnline();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.searchText]);

  function renderRow(row: FoodListRow): ReactElement {
    return (
      <>
        {row.isFirst && (
          <View style={styles.sectionTitle}>
            <SectionTitle title={SECTION_TITLES[row.sectionKind]} />
          </View>
        )}
        <ListCardSegment isFirst={row.isFirst} isLast={row.isLast}>
          <FoodRow row={row} quickAdd={quickAdd} onOpen={onOpenRow} />
        </ListCardSegment>
      </>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={list.rows}
      renderItem={({ item }) => renderRow(item)}
      keyExtractor={row => row.food.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{
        paddingHorizontal: SPACING.md,
        paddingBottom: Math.max(insets.bottom, keyboardHeight) + SPACING.md,
      }}
      ListHeaderComponent={
        isOnline ? null : (
          <View style={styles.banner}>
            <OfflineBanner message="Showing the foods on this phone." />
          </View>
        )
      }
      ListFooterComponent={
        <FoodListFooter list={list} onCreateFood={onCreateFood} />
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: CARD_GAP, paddingBottom: 8 },
  banner: { paddingTop: 8 },
});
