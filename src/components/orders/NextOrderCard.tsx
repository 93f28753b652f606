import { countDaysBetween, formatLongDate, getUkDate } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useStore } from 'zustand';
import { useOrderStores } from '../../context/OrdersContext';
import { useStartCheckout } from '../../hooks/checkout/useStartCheckout';
import { useReorderStatus } from '../../hooks/orders/useReorderStatus';
import { useNowMs } from '../../hooks/useNowMs';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { TextColumn } from '../TextColumn';
import { OrderOpensReminder } from './OrderOpensReminder';

export function NextOrderCard(): ReactNode {
  const { opensOn, restriction, unpaidOrder, canReorder } = useReorderStatus();
  const { startCheckout, resumeCheckout } = useStartCheckout();
  const { draftStore } = useOrderStores();
  const hasSavedCheckIn = useStore(
    draftStore.store,
    draft => draft.checkIn !== null,
  );
  const isStarted = unpaidOrder !== null || hasSavedCheckIn;
  const ukToday = getUkDate(useNowMs());
  const futureOpenDate = restriction?.reason === 'not_open' ? opensOn : null;

  function getHeadline(): string {
    if (futureOpenDate !== null) {
      return formatLongDate(futureOpenDate, ukToday);
    }
    if (restriction?.reason === 'no_date') {
      return 'No date yet';
    }
    if (!canReorder) {
      return 'After this one';
    }
    return isStarted ? 'Already started' : 'Ready when you are';
  }

  function getExplanation(): string {
    if (!canReorder) {
      return restriction?.message ?? "We're confirming your payment.";
    }
    return isStarted
      ? 'Pick up where you left off.'
      : 'It takes about two minutes.';
  }

  function startReorder(): void {
    if (unpaidOrder === null) {
      startCheckout({ orderId: generateUuid(), kind: 'treatment', items: [] });
    } else {
      resumeCheckout(unpaidOrder);
    }
  }

  return (
    <Card variant="inverse">
      <Row canWrap justify="space-between">
        <TextColumn minWidth={140}>
          <AppText variant="caption" color="onInverseSurfaceMuted">
            {futureOpenDate === null ? 'Your next order' : 'Next order opens'}
          </AppText>
          <AppText role="heading" variant="subheading" color="onInverseSurface">
            {getHeadline()}
          </AppText>
        </TextColumn>
        {futureOpenDate !== null && (
          <Pill
            label={formatCountdown(countDaysBetween(ukToday, futureOpenDate))}
          />
        )}
        {canReorder && <Pill label="Open now" />}
      </Row>
      <Row canWrap>
        <TextColumn minWidth={110}>
          {futureOpenDate === null ? (
            <AppText variant="caption" color="onInverseSurfaceMuted">
              {getExplanation()}
            </AppText>
          ) : (
            <OrderOpensReminder />
          )}
        </TextColumn>
        <Button
          variant="inverse"
          size="small"
          label="Reorder"
          icon={canReorder ? 'refresh' : 'lock-outline'}
          isDisabled={!canReorder}
          onPress={startReorder}
        />
      </Row>
    </Card>
  );
}

function formatCountdown(dayCount: number): string {
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}
