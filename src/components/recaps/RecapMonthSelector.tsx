import { formatMonthName, getMonth, getYear } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

interface RecapMonthSelectorProps {
  month: string;
  /** The months that have a recap, newest first. */
  months: readonly string[];
  onSelect: (month: string) => void;
}

export function RecapMonthSelector({
  month,
  months,
  onSelect,
}: RecapMonthSelectorProps): ReactNode {
  const isCurrentMonth = month === getMonth(useToday());
  const earlierMonth = months.find(other => other < month) ?? month;
  const laterMonth = months.filter(other => other > month).at(-1) ?? month;
  return (
    <Card variant="inverse">
      <Row>
        <IconButton
          variant="overlay"
          icon="chevron-left"
          accessibilityLabel="Earlier recap"
          isDisabled={earlierMonth === month}
          onPress={() => onSelect(earlierMonth)}
        />
        <Column isFlexible>
          <AppText
            role="heading"
            variant="heading"
            color="onInverseSurface"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatMonthName(month)}
          </AppText>
          <AppText
            variant="caption"
            color="onInverseSurfaceMuted"
            align="center"
          >
            {getYear(month)}
            {isCurrentMonth && ' · so far'}
          </AppText>
        </Column>
        <IconButton
          variant="overlay"
          icon="chevron-right"
          accessibilityLabel="Later recap"
          isDisabled={laterMonth === month}
          onPress={() => onSelect(laterMonth)}
        />
      </Row>
    </Card>
  );
}
