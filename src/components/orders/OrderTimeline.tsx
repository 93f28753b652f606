import {
  formatLocalDateTime,
  hasMissedReviewDeadline,
  listOrderStages,
  type Order,
  type OrderStage,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { useClockValue } from '../../hooks/useClockValue';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Row } from '../Row';
import { StageMarker } from './StageMarker';

const PROGRESS_LABELS: Record<OrderStage['progress'], string> = {
  complete: 'done',
  current: 'current stage',
  upcoming: 'to come',
};

function formatStageTime(
  { status, timestampMs }: OrderStage,
  isLate: boolean,
): string {
  if (status === 'in_review') {
    return isLate ? '' : 'Within 24 hours';
  }
  return timestampMs === null ? '' : formatLocalDateTime(timestampMs);
}

export function OrderTimeline({ order }: { order: Order }): ReactNode {
  const styles = useStyles();
  const isLate = useClockValue(nowMs => hasMissedReviewDeadline(order, nowMs));
  const stages = listOrderStages(order);
  return (
    <View role="list">
      {stages.map((stage, index) => {
        const timeText = formatStageTime(stage, isLate);
        const isReached = stage.progress !== 'upcoming';
        return (
          <Row
            key={stage.status}
            accessible
            role="listitem"
            aria-label={`${stage.label}, ${PROGRESS_LABELS[stage.progress]}. ${timeText}`}
            align="stretch"
          >
            <Column align="center">
              <View
                style={[
                  styles.connector,
                  isReached && styles.reached,
                  index === 0 && styles.hidden,
                ]}
              />
              <StageMarker stage={stage} />
              <View
                style={[
                  styles.connector,
                  stage.progress === 'complete' && styles.reached,
                  index === stages.length - 1 && styles.hidden,
                ]}
              />
            </Column>
            <View style={styles.texts}>
              <AppText variant="label" color={isReached ? 'text' : 'textMuted'}>
                {stage.label}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {timeText}
              </AppText>
            </View>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  connector: {
    flexGrow: 1,
    width: 2,
    minHeight: 7,
    backgroundColor: colors.track,
  },
  reached: { backgroundColor: colors.primary },
  hidden: { opacity: 0 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    paddingLeft: 2,
    paddingVertical: 2,
  },
}));
