import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListCardSegment } from '../../components/ListCardSegment';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../constants/layout';
import libraryNotices from '../../generated/libraryNotices.json';
import type { RootScreenProps } from '../../navigation/routes';

export function LibrariesScreen({
  navigation,
}: RootScreenProps<'Libraries'>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title="Open-source software" />
      <FlashList
        data={libraryNotices}
        keyExtractor={notice => notice.name}
        renderItem={({ item, index }) => (
          <ListCardSegment
            isFirst={index === 0}
            isLast={index === libraryNotices.length - 1}
          >
            <ListRow
              title={item.name}
              subtitle={item.license ?? undefined}
              onPress={() => navigation.navigate('LibraryNotice', item)}
            />
          </ListCardSegment>
        )}
        contentContainerStyle={{
          paddingHorizontal: SPACING.md,
          paddingBottom: SPACING.md + insets.bottom,
        }}
      />
    </Screen>
  );
}
