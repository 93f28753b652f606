import {
  formatMonthName,
  formatMonthWithYear,
  getMonth,
  type MonthlyRecap,
  type WeightUnit,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/sync/useProfile';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Row } from '../Row';
import {
  formatNonZeroCount,
  getProteinStatistic,
  getStepsStatistic,
  getWeightStatistic,
  type Statistic,
} from './recapStatistics';

const HIGHLIGHT_COUNT = 3;

interface RecapCardProps {
  recap: MonthlyRecap;
  /** Draws the screen's one dark card. */
  isFeatured?: boolean;
  onPress: () => void;
}

/** Returns the first three figures that the month has. */
function listHighlights(
  recap: MonthlyRecap,
  unit: WeightUnit,
  today: string,
): Pick<Statistic, 'label' | 'value'>[] {
  return [
    {
      label: 'Days logged',
      value: formatNonZeroCount(recap.loggedDates.length),
    },
    { label: 'Protein a day', value: getProteinStatistic(recap).value },
    getWeightStatistic(recap, unit),
    getStepsStatistic(recap, today),
    { label: 'Weigh-ins', value: formatNonZeroCount(recap.weighInCount) },
    { label: 'Badges', value: formatNonZeroCount(recap.badges.length) },
  ]
    .filter(({ value }) => value !== null)
    .slice(0, HIGHLIGHT_COUNT);
}

function getTitle(month: string, today: string, isFeatured: boolean): string {
  if (month === getMonth(today)) {
    return `${formatMonthName(month)} so far`;
  }
  return isFeatured
    ? `Your ${formatMonthName(month)}`
    : formatMonthWithYear(month);
}

export function RecapCard({
  recap,
  isFeatured = false,
  onPress,
}: RecapCardProps): ReactNode {
  const today = useToday();
  const { profile } = useProfile();
  const title = getTitle(recap.month, today, isFeatured);
  const highlights = listHighlights(recap, profile.weightUnit, today);
  const highlightTexts = highlights.map(
    ({ label, value }) => `${label}: ${value}`,
  );
  const color = isFeatured ? 'onInverseSurface' : 'text';
  const mutedColor = isFeatured ? 'onInverseSurfaceMuted' : 'textMuted';
  return (
    <Card
      variant={isFeatured ? 'inverse' : 'surface'}
      accessibilityLabel={[title, ...highlightTexts].join('. ')}
      onPress={onPress}
    >
      <Row>
        <AppText
          isFlexible
          variant={isFeatured ? 'subheading' : 'label'}
          color={color}
        >
          {title}
        </AppText>
        <Icon name="chevron-right" color={mutedColor} />
      </Row>
      <Row canWrap align="flex-start">
        {highlights.map(({ label, value }) => (
          <Column key={label} style={styles.highlight}>
            <AppText variant="subheading" color={color}>
              {value}
            </AppText>
            <AppText variant="caption" color={mutedColor}>
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  highlight: { flexGrow: 1, minWidth: '26%' },
});
