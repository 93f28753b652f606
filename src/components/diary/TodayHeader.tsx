import { getFirstName, getLocalHour } from '@sorrel/domain';
import { memo, useState, type ReactNode } from 'react';
import { useClockValue } from '../../hooks/useClockValue';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { IconButton } from '../IconButton';
import { InitialsAvatar } from '../InitialsAvatar';
import { TabHeader } from '../TabHeader';
import { CalendarSheet } from './CalendarSheet';
import type { DiaryCalendarProps } from './DiaryCalendar';

function getGreeting(nowMs: number): string {
  const hour = getLocalHour(nowMs);
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

interface TodayHeaderProps extends DiaryCalendarProps {
  displayName: string;
}

export const TodayHeader = memo(function TodayHeader({
  displayName,
  ...calendarProps
}: TodayHeaderProps): ReactNode {
  const greeting = useClockValue(getGreeting);
  const hasLargeText = useHasLargeText();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  return (
    <TabHeader>
      {!hasLargeText && <InitialsAvatar displayName={displayName} />}
      <Column isFlexible>
        <AppText variant="caption" color="textMuted">
          {greeting},
        </AppText>
        <AppText role="heading" variant="subheading">
          {getFirstName(displayName) || 'Welcome'}
        </AppText>
      </Column>
      <IconButton
        icon="calendar-blank-outline"
        accessibilityLabel="Choose a day"
        onPress={() => setIsCalendarOpen(true)}
      />
      <CalendarSheet
        {...calendarProps}
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
      />
    </TabHeader>
  );
});
