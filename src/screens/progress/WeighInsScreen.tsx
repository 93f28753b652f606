import { FlashList } from '@shopify/flash-list';
import type { WeighIn } from '@sorrel/domain';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListCardSegment } from '../../components/ListCardSegment';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { NoWeighIns } from '../../components/weight/NoWeighIns';
import { WeighInRow } from '../../components/weight/WeighInRow';
import { SPACING } from '../../constants/layout';
import { useToday } from '../../hooks/useToday';
import { useWeighIns } from '../../hooks/weight/useWeighIns';
import type { ProgressScreenProps } from '../../navigation/routes';

export function WeighInsScreen({
  navigation,
}: ProgressScreenProps<'WeighIns'>): ReactNode {
  const today = useToday();
  const { weighIns, unit } = useWeighIns();
  const rows = useMemo(() => [...weighIns].reverse(), [weighIns]);

  function openForm(weighIn: WeighIn | null): void {
    navigation.navigate('WeighInForm', { weighIn });
  }

  return (
    <Screen>
      <ScreenHeader title="Weigh-ins">
        <IconButton
          icon="plus"
          accessibilityLabel="New weigh-in"
          onPress={() => openForm(null)}
        />
      </ScreenHeader>
      <FlashList
        data={rows}
        keyExtractor={weighIn => weighIn.id}
        // A new first row would otherwise be inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <ListCardSegment
            isFirst={index === 0}
            isLast={index === rows.length - 1}
          >
            <WeighInRow
              weighIn={item}
              previousWeighIn={rows[index + 1] ?? null}
              unit={unit}
              today={today}
              onPress={() => openForm(item)}
            />
          </ListCardSegment>
        )}
        ListEmptyComponent={<NoWeighIns onAdd={() => openForm(null)} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
