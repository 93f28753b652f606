import type { WeightRange } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_GAP, RADII, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { useToday } from '../../hooks/useToday';
import { useWeighIns } from '../../hooks/weight/useWeighIns';
import { useWeightTrend } from '../../hooks/weight/useWeightTrend';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardSkeleton } from '../CardSkeleton';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { SegmentedControl, type SegmentOption } from '../SegmentedControl';
import { NoWeighIns } from './NoWeighIns';
import { WeightChart } from './WeightChart';
import { CHART_HEIGHT } from './weightChartLayout';
import { WeightHeadline } from './WeightHeadline';

const RANGE_OPTIONS: SegmentOption<WeightRange>[] = [
  { value: 'month', label: '1M', accessibilityLabel: '1 month' },
  { value: 'quarter', label: '3M', accessibilityLabel: '3 months' },
  { value: 'year', label: '1Y', accessibilityLabel: '1 year' },
  { value: 'all', label: 'All', accessibilityLabel: 'All time' },
];

interface WeightCardProps {
  onAdd: () => void;
  onOpenHistory: () => void;
}

export function WeightCard({
  onAdd,
  onOpenHistory,
}: WeightCardProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { weighIns, unit, isLoading } = useWeighIns();
  const { range, trend, selectedWeighIn, selectRange, selectIndex } =
    useWeightTrend(weighIns, today);
  const latestWeighIn = weighIns.at(-1);

  if (isLoading) {
    return (
      <CardSkeleton
        accessibilityLabel="Loading your weigh-ins"
        contentHeight={314}
      />
    );
  }
  if (latestWeighIn === undefined) {
    return <NoWeighIns onAdd={onAdd} />;
  }
  return (
    <Card>
      <WeightHeadline
        weighIn={selectedWeighIn ?? latestWeighIn}
        baseline={trend.weighIns[0] ?? latestWeighIn}
        unit={unit}
        today={today}
      />
      {selectedWeighIn ? (
        <WeightChart
          trend={trend}
          unit={unit}
          today={today}
          selectedWeighIn={selectedWeighIn}
          onSelectIndex={selectIndex}
        />
      ) : (
        <View style={styles.emptyRange}>
          <Icon name="chart-line" size={28} color="textMuted" />
          <AppText color="textMuted" align="center">
            No weigh-ins in this period
          </AppText>
        </View>
      )}
      {weighIns.length === 1 && (
        <AppText variant="caption" color="textMuted" align="center">
          Add another weigh-in to see your trend.
        </AppText>
      )}
      <SegmentedControl
        accessibilityLabel="Chart period"
        options={RANGE_OPTIONS}
        value={range}
        onChange={selectRange}
      />
      <Row canWrap>
        <Button
          variant="secondary"
          size="small"
          label="History"
          accessibilityLabel="Weigh-in history"
          onPress={onOpenHistory}
          style={styles.button}
        />
        <Button
          size="small"
          icon="plus"
          label="Add weigh-in"
          onPress={onAdd}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  emptyRange: {
    minHeight: CHART_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.input,
    backgroundColor: colors.background,
  },
  button: { flexGrow: 1, paddingHorizontal: CARD_GAP },
}));
