import { getLocalDate, getMonth, type MonthlyRecap } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_GAP } from '../../constants/layout';
import { usePhotos } from '../../hooks/photos/usePhotos';
import { useProfile } from '../../hooks/sync/useProfile';
import { useRecords } from '../../hooks/sync/useRecords';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';
import { Row } from '../Row';
import {
  formatNonZeroCount,
  getEntriesStatistic,
  getProteinStatistic,
  getStepsStatistic,
  getWeightStatistic,
  type Statistic,
} from './recapStatistics';

// In points at a font scale of 1: two cards a row, or one with large text.
const MIN_CARD_WIDTH = 136;

export function RecapStatisticsGrid({
  recap,
}: {
  recap: MonthlyRecap;
}): ReactNode {
  const { month } = recap;
  const today = useToday();
  const { profile } = useProfile();
  const tickCount = useRecords('habitTicks', {
    fromMonth: month,
    toMonth: month,
  }).records.length;
  const photoCount = usePhotos().photos.filter(
    photo => getMonth(getLocalDate(photo.takenAt)) === month,
  ).length;
  return (
    <View style={styles.grid}>
      <StatisticCard {...getEntriesStatistic(recap)} />
      <StatisticCard {...getProteinStatistic(recap)} />
      <StatisticCard {...getWeightStatistic(recap, profile.weightUnit)} />
      <StatisticCard {...getStepsStatistic(recap, today)} />
      {tickCount > 0 && (
        <StatisticCard
          icon="sprout"
          label="Habits"
          value={formatNonZeroCount(tickCount)}
          caption="ticked off"
        />
      )}
      {photoCount > 0 && (
        <StatisticCard
          icon="camera-outline"
          label="Photos"
          value={formatNonZeroCount(photoCount)}
          caption="on this phone"
        />
      )}
    </View>
  );
}

function StatisticCard({ icon, label, value, caption }: Statistic): ReactNode {
  const { fontScale } = useWindowDimensions();
  const hasValue = value !== null;
  return (
    <Card style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}>
      <View
        accessible
        role="group"
        aria-label={
          hasValue ? `${label}: ${value}, ${caption}` : `${label}: ${caption}`
        }
      >
        <Row gap="xs" style={styles.heading}>
          <IconDisc
            icon={icon}
            size={30}
            tone={hasValue ? 'primary' : 'neutral'}
          />
          <AppText isFlexible variant="label">
            {label}
          </AppText>
        </Row>
        <AppText variant="heading" color={hasValue ? 'text' : 'textMuted'}>
          {value ?? '–'}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  card: { flexGrow: 1, flexShrink: 1 },
  heading: { marginBottom: 8 },
});
