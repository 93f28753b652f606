import {
  formatKcal,
  MACRO_KEYS,
  type MacroKey,
  type MacroTargets,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_GAP, SPACING } from '../../constants/layout';
import { MAX_FIXED_SHAPE_FONT_SCALE } from '../../constants/typography';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Row';

interface MacroRingsCardProps {
  title: string;
  titleVariant: 'subheading' | 'label';
  kcal: number;
  targets: MacroTargets;
  /** Called for each macro whose target is above 0. */
  renderRing: (macroKey: MacroKey) => ReactNode;
  /** Content below the rings. */
  children?: ReactNode;
}

export function MacroRingsCard({
  title,
  titleVariant,
  kcal,
  targets,
  renderRing,
  children,
}: MacroRingsCardProps): ReactNode {
  const hasLargeText =
    useWindowDimensions().fontScale > MAX_FIXED_SHAPE_FONT_SCALE;
  const macroKeys = MACRO_KEYS.filter(macroKey => targets[macroKey] > 0);
  return (
    <Card variant="inverse">
      <Row canWrap justify="space-between" style={styles.header}>
        <AppText
          role="heading"
          variant={titleVariant}
          color="onInverseSurface"
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText variant="caption" color="onInverseSurfaceMuted">
          {formatKcal(kcal)}
        </AppText>
      </Row>
      {macroKeys.length > 0 && (
        <View style={styles.rings}>
          {macroKeys.map(macroKey => (
            <View
              key={macroKey}
              style={hasLargeText ? styles.halfWidth : styles.equalWidth}
            >
              {renderRing(macroKey)}
            </View>
          ))}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0 },
  title: { flexShrink: 1 },
  rings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: CARD_GAP,
    marginHorizontal: -SPACING.xs,
  },
  equalWidth: { flex: 1 },
  halfWidth: { width: '50%' },
});
