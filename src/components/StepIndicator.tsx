import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_FIXED_SHAPE_FONT_SCALE } from '../constants/typography';
import { createThemedStyles } from '../helpers/createThemedStyles';
import { AppText } from './AppText';
import { Row } from './Row';

interface StepIndicatorProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
}

/** The progress of a step form. It takes the free width of a HeaderBar. */
export function StepIndicator({
  stepNumber,
  stepCount,
}: StepIndicatorProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.flexible}>
      <Row gap="xs" style={styles.flexible}>
        {Array.from({ length: stepCount }, (_value, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index < stepNumber && styles.reachedSegment,
            ]}
          />
        ))}
      </Row>
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FIXED_SHAPE_FONT_SCALE}
      >
        Step {stepNumber} of {stepCount}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  flexible: { flex: 1 },
  segment: {
    flex: 1,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.track,
  },
  reachedSegment: { backgroundColor: colors.accent },
}));
