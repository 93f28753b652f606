import {
  formatShortDate,
  formatShortWeekday,
  formatSignedWeightChange,
  formatWeight,
  type WeighIn,
  type WeightUnit,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useRecordSyncState } from '../../hooks/sync/useRecordSyncState';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Row } from '../Row';

interface WeighInRowProps {
  weighIn: WeighIn;
  previousWeighIn: WeighIn | null;
  unit: WeightUnit;
  today: string;
  onPress: () => void;
}

export function WeighInRow({
  weighIn,
  previousWeighIn,
  unit,
  today,
  onPress,
}: WeighInRowProps): ReactNode {
  const { healthStore } = useServices();
  const isSynced = useRecordSyncState('weighIns', weighIn.id) === 'synced';
  const title = formatWeight(weighIn.weightKg, unit);
  const { date } = weighIn;
  const dateText =
    date === today
      ? 'Today'
      : `${formatShortWeekday(date)} ${formatShortDate(date, today)}`;
  const subtitle =
    weighIn.source === 'health'
      ? `${dateText} · ${healthStore.displayName}`
      : dateText;
  const changeText =
    previousWeighIn && formatSignedWeightChange(previousWeighIn, weighIn, unit);
  const labelParts = [
    title,
    subtitle,
    changeText,
    !isSynced && 'waiting to sync',
  ];
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      trailing={
        <Row gap="xs">
          {!isSynced && (
            <Icon name="clock-outline" size={16} color="textMuted" />
          )}
          <AppText variant="caption" weight="semibold" color="textMuted">
            {changeText}
          </AppText>
          <Icon name="chevron-right" color="textMuted" />
        </Row>
      }
    />
  );
}
