import {
  calculateAverageSteps,
  formatCount,
  formatNumber,
  formatRelativeDate,
  listRecentStepDays,
  RECENT_STEP_DAY_COUNT,
  sumSteps,
} from '@sorrel/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { useStepDays } from '../../hooks/health/useStepDays';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { ChartTouchArea } from '../ChartTouchArea';

const CHART_HEIGHT = 56;

export function StepsChartCard(): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const stepDays = useStepDays();
  const days = useMemo(
    () => listRecentStepDays(stepDays, today),
    [stepDays, today],
  );
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(RECENT_STEP_DAY_COUNT - 1);

  const { date, steps } = days[selectedIndex] ?? { date: today, steps: 0 };
  const selectionText = `${formatRelativeDate(date, today)} · ${formatCount(steps, 'step')}`;
  const averageSteps = calculateAverageSteps(days, today);
  const averageText =
    averageSteps === null
      ? 'None recorded yet'
      : `${formatNumber(averageSteps)} a day`;
  const maxSteps = Math.max(1, ...days.map(day => day.steps));

  return (
    <Card>
      <CardHeader title="Steps, past 30 days" caption={averageText} />
      <ChartTouchArea
        accessibilityLabel={`Steps chart, ${formatCount(sumSteps(days), 'step')} in 30 days`}
        valueText={selectionText}
        pointCount={days.length}
        selectedIndex={selectedIndex}
        findPointIndex={x => Math.floor((x / width) * days.length)}
        onSelectIndex={setSelectedIndex}
        onWidthChange={setWidth}
        style={styles.chart}
      >
        {days.map((day, index) => (
          <View
            key={day.date}
            style={[
              styles.bar,
              day.steps === 0 && styles.emptyBar,
              index === selectedIndex && styles.selectedBar,
              { height: (day.steps / maxSteps) * CHART_HEIGHT },
            ]}
          />
        ))}
      </ChartTouchArea>
      <AppText
        variant="caption"
        weight="semibold"
        color="primary"
        align="right"
        style={styles.selection}
      >
        {selectionText}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
  },
  bar: {
    flex: 1,
    minHeight: 4,
    borderRadius: 4,
    backgroundColor: colors.steps,
    opacity: 0.75,
  },
  emptyBar: { backgroundColor: colors.track, opacity: 1 },
  selectedBar: { backgroundColor: colors.primary, opacity: 1 },
  selection: { marginVertical: -4 },
}));
