import {
  formatDayProgress,
  formatGoalRule,
  formatMealProgress,
  getGoalFraction,
  type GoalProgress,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_GAP, SPACING } from '../../constants/layout';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { IconDisc } from '../IconDisc';
import { LinearProgress } from '../LinearProgress';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { GOAL_ICONS } from './goalIcons';

interface GoalOptionProps {
  progress: GoalProgress;
  fibreTargetG: number;
  isSelected: boolean;
  onSelect: () => void;
}

/** A goal in Choose focus, with its progress this week. */
export function GoalOption({
  progress,
  fibreTargetG,
  isSelected,
  onSelect,
}: GoalOptionProps): ReactNode {
  const { goal } = progress;
  const rule = formatGoalRule(progress, fibreTargetG);
  const summary = [formatDayProgress(progress), formatMealProgress(progress)]
    .filter(text => text !== null)
    .join(' · ');
  return (
    <Touchable
      role="radio"
      feedback="fade"
      aria-checked={isSelected}
      aria-label={`${goal.title}, ${summary}. ${rule}`}
      onPress={() => onSelect()}
      style={styles.option}
    >
      <IconDisc icon={GOAL_ICONS[goal.id]} />
      <Column isFlexible gap="xs">
        <Row align="flex-start">
          <Column isFlexible>
            <AppText variant="label">{goal.title}</AppText>
            <AppText variant="caption" color="textMuted">
              {rule}
            </AppText>
          </Column>
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={24}
            color={isSelected ? 'primary' : 'inputBorder'}
          />
        </Row>
        <LinearProgress fraction={getGoalFraction(progress)} />
        <AppText variant="caption" weight="semibold" color="textMuted">
          {summary}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: CARD_GAP },
});
