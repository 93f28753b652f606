import {
  calculateWeightChangeKg,
  formatShortDate,
  formatWeight,
  formatWeightChange,
  type WeighIn,
  type WeightUnit,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Pill } from '../Pill';

const UNIT_PATTERN = /([a-z]+)/;
// In points at a font scale of 1.
const MIN_SIDE_BY_SIDE_WIDTHS: Record<WeightUnit, number> = {
  kg: 320,
  stone: 360,
};

interface WeightHeadlineProps {
  weighIn: WeighIn;
  /** The weigh-in from which the change is measured. */
  baseline: WeighIn;
  unit: WeightUnit;
  today: string;
}

/** Its height does not depend on weighIn, so the chart stays still during a drag. */
export function WeightHeadline({
  weighIn,
  baseline,
  unit,
  today,
}: WeightHeadlineProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTHS[unit];
  const isBaseline = weighIn === baseline;
  return (
    <View style={!isStacked && styles.row}>
      <Column>
        <AppText role="heading" variant="caption" color="textMuted">
          Weight ·{' '}
          {weighIn.date === today
            ? 'today'
            : formatShortDate(weighIn.date, today)}
        </AppText>
        <WeightFigure text={formatWeight(weighIn.weightKg, unit)} />
      </Column>
      <View
        aria-hidden={isBaseline}
        style={[
          isStacked ? styles.changeBelow : styles.changeBeside,
          isBaseline && styles.hidden,
        ]}
      >
        <ChangePill
          changeKg={calculateWeightChangeKg(baseline, weighIn, unit)}
          unit={unit}
        />
        <AppText variant="caption" color="textMuted">
          since {formatShortDate(baseline.date, today)}
        </AppText>
      </View>
    </View>
  );
}

/** Sets the numbers of `text` larger than its units. */
function WeightFigure({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="display">
      {text.split(UNIT_PATTERN).map((part, index) => (
        <AppText
          key={index}
          variant="display"
          style={UNIT_PATTERN.test(part) && styles.unit}
        >
          {part}
        </AppText>
      ))}
    </AppText>
  );
}

function ChangePill({
  changeKg,
  unit,
}: {
  changeKg: number;
  unit: WeightUnit;
}): ReactNode {
  const sizeText = formatWeightChange(changeKg, unit);
  if (changeKg === 0) {
    return <Pill tone="neutral" label="No change" />;
  }
  return changeKg < 0 ? (
    <Pill icon="arrow-down" label={`${sizeText} down`} />
  ) : (
    <Pill tone="neutral" icon="arrow-up" label={`${sizeText} up`} />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  changeBeside: { alignItems: 'flex-end', gap: 2 },
  changeBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  hidden: { opacity: 0 },
  unit: { fontSize: 16 },
});
