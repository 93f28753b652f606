import {
  formatMealName,
  formatShortAmount,
  type FoodEntry,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import {
  useLastAddedEntry,
  type QuickAdd,
} from '../../hooks/diary/useQuickAdd';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Row';
import { ScreenFooter } from '../ScreenFooter';
import { TextColumn } from '../TextColumn';
import { TextLink } from '../TextLink';

function formatTitle({ meal }: FoodEntry): string {
  return `Added to ${formatMealName(meal)}`;
}

function formatDescription(entry: FoodEntry): string {
  const { name, unit } = entry.foodSnapshot;
  return `${name}, ${formatShortAmount(entry, unit)}`;
}

interface AddedFoodFooterProps {
  quickAdd: QuickAdd;
  onDone: () => void;
}

/** Renders nothing until a food has been added. */
export function AddedFoodFooter({
  quickAdd,
  onDone,
}: AddedFoodFooterProps): ReactNode {
  const entry = useLastAddedEntry(quickAdd);
  useAnnouncement(
    entry ? `${formatTitle(entry)}: ${formatDescription(entry)}` : null,
  );
  if (!entry) {
    return null;
  }
  return (
    <ScreenFooter>
      <Row canWrap gap="md" justify="flex-end" style={styles.row}>
        <TextColumn minWidth={116}>
          <AppText variant="label">{formatTitle(entry)}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatDescription(entry)}
          </AppText>
        </TextColumn>
        <Row gap="md">
          <TextLink label="Undo" onPress={() => quickAdd.undoEntry(entry)} />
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
