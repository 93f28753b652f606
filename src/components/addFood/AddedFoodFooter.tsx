import {
  formatMealName,
  formatShortAmount,
  type FoodEntry,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Column';
import { Row } from '../Row';
import { ScreenFooter } from '../ScreenFooter';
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
      <Row gap="md">
        <Column isFlexible>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        </Column>
        <TextLink label="Undo" onPress={onUndo} />
        <Button label="Done" onPress={onDone} style={styles.doneButton} />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ doneButton: { minWidth: '26%' } });
