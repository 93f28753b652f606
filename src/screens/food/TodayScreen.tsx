import { formatLongDate } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TabHeader } from '../../components/TabHeader';
import { useToday } from '../../hooks/useToday';

export function TodayScreen(): ReactNode {
  const today = useToday();
  return (
    <ScrollScreen header={<TabHeader title="Today" />}>
      <AppText color="textMuted">{formatLongDate(today)}</AppText>
    </ScrollScreen>
  );
}
