import {
  calculateGoalProgress,
  countRemainingDays,
  formatDayProgress,
  formatGoalRule,
  formatMealProgress,
  formatRemainingDays,
  formatWeekRange,
  type FocusWeek,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWeekActivity } from '../../hooks/habits/useWeekActivity';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Column } from '../Column';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { TextColumn } from '../TextColumn';
import { ChooseFocusButton } from './ChooseFocusButton';
import { FocusCardSkeleton } from './FocusCardSkeleton';
import { GoalWeek } from './GoalWeek';

export function FocusCard({ weekStart, goal }: FocusWeek): ReactNode {
  const { activity, walks, isLoading } = useWeekActivity(weekStart, [goal]);
  if (isLoading) {
    return <FocusCardSkeleton />;
  }
  const progress = calculateGoalProgress(goal, activity);
  return (
    <>
      <Card variant="brand">
        <Row canWrap>
          <TextColumn minWidth={116}>
            <Row canWrap gap="xs" style={styles.weekLabel}>
              <AppText variant="caption" color="onBrandMuted">
                This week's focus
              </AppText>
              <AppText variant="caption" weight="semibold" color="onBrand">
                {formatWeekRange(weekStart)}
              </AppText>
            </Row>
          </TextColumn>
          {progress.kind === 'auto' && <Pill label="Automatic" />}
        </Row>
        <Column>
          <AppText role="heading" variant="heading" color="onBrand">
            {goal.title}
          </AppText>
          <AppText variant="caption" color="onBrandMuted">
            {formatGoalRule(progress, activity.fibreTargetG)}
          </AppText>
        </Column>
        <GoalWeek weekStart={weekStart} progress={progress} variant="brand" />
        <Divider isDashed color="onBrandOutline" />
        <Row canWrap justify="space-between">
          <TextColumn minWidth={116}>
            <Row canWrap gap="xs">
              <AppText variant="subheading" color="onBrand">
                {formatDayProgress(progress)}
              </AppText>
              {countRemainingDays(progress) === 0 && (
                <Icon name="star" size={18} color="carbs" />
              )}
            </Row>
            <AppText variant="caption" color="onBrandMuted">
              {formatMealProgress(progress) ?? formatRemainingDays(progress)}
            </AppText>
          </TextColumn>
          <ChooseFocusButton />
        </Row>
      </Card>
      {walks.hasFailed && (
        <Banner
          tone="warning"
          title="We couldn't check your steps"
          message="Some walks may be missing."
          action={{ label: 'Try again', onPress: walks.retryEvaluation }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ weekLabel: { rowGap: 0 } });
