import {
  formatCount,
  getDayOfMonth,
  getMonth,
  getMonthEnd,
  type MonthlyRecap,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { MonthCalendar } from '../MonthCalendar';
import { Row } from '../Row';

export function LoggedDaysCard({ recap }: { recap: MonthlyRecap }): ReactNode {
  const { month, loggedDates } = recap;
  const today = useToday();
  const totalText =
    month === getMonth(today)
      ? `of ${getDayOfMonth(today)} so far`
      : `of ${getDayOfMonth(getMonthEnd(month))}`;
  return (
    <Card>
      <Row canWrap gap="xs" align="baseline" justify="space-between">
        <AppText role="heading" variant="subheading">
          {formatCount(loggedDates.length, 'day')} logged
        </AppText>
        <AppText variant="caption" color="textMuted">
          {totalText}
        </AppText>
      </Row>
      <MonthCalendar
        month={month}
        today={today}
        loggedDates={new Set(loggedDates)}
      />
    </Card>
  );
}
