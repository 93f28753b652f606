import {
  formatMealName,
  formatShortAmount,
  type FoodEntry,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Row';
import { ScreenFooter } from '../ScreenFooter';
import { TextColumn } from '../TextColumn';
import { TextLink } from '../TextLink';

interface AddedFoodFooterProps {
  entry: FoodEntry;
  onUndo: () => void;
  onDone: () => void;
}

export function AddedFoodFooter({
  entry,
  onUndo,
  onDone,
}: AddedFoodFooterProps): ReactNode {
  const { name, unit } = entry.foodSnapshot;
  const title = `Added to ${formatMealName(entry.meal)}`;
  const description = `${name}, ${formatShortAmount(entry, unit)}`;
  useAnnouncement(`${title}: ${description}`);
  return (
    <ScreenFooter>
      <Row canWrap gap="md" justify="flex-end" style={styles.row}>
        <TextColumn minWidth={130}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        </TextColumn>
        <Row gap="md">
          <TextLink label="Undo" onPress={onUndo} />
          <Button label="Done" onPress={onDone} style={styles.doneButton} />
        </Row>
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.xs },
  doneButton: { minWidth: 84 },
});
