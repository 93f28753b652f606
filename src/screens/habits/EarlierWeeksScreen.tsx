import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EarlierWeekCard } from '../../components/habits/EarlierWeekCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CARD_GAP, SPACING } from '../../constants/layout';
import { useEarlierWeeks } from '../../hooks/habits/useEarlierWeeks';
import { useToday } from '../../hooks/useToday';

export function EarlierWeeksScreen(): ReactNode {
  const today = useToday();
  const weeks = useEarlierWeeks();
  return (
    <Screen>
      <ScreenHeader title="Earlier weeks" />
      <FlatList
        data={weeks}
        // Each mounted card reads a month of the diary.
        initialNumToRender={5}
        windowSize={5}
        keyExtractor={week => week.weekStart}
        renderItem={({ item }) => <EarlierWeekCard {...item} today={today} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, padding: SPACING.md, paddingTop: 2 },
});
