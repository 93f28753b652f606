import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { RecapCard } from '../../components/recaps/RecapCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CARD_GAP, SPACING } from '../../constants/layout';
import { useMonthlyRecaps } from '../../hooks/recaps/useMonthlyRecaps';
import type { ProgressScreenProps } from '../../navigation/routes';

export function RecapsScreen({
  navigation,
}: ProgressScreenProps<'Recaps'>): ReactNode {
  const { recaps } = useMonthlyRecaps();
  return (
    <Screen>
      <ScreenHeader title="Monthly recaps" />
      <FlatList
        data={recaps}
        keyExtractor={recap => recap.month}
        renderItem={({ item }) => (
          <RecapCard
            recap={item}
            onPress={() => navigation.navigate('Recap', { month: item.month })}
          />
        )}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, padding: SPACING.md, paddingTop: 2 },
});
