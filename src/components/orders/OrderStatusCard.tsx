import {
  formatPrice,
  isReviewOverdue,
  ORDER_KIND_LABELS,
  type Order,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useClockValue } from '../../hooks/useClockValue';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { MessagePharmacyButton } from './MessagePharmacyButton';
import { getOrderPresentation } from './orderPresentation';
import { OrderTimeline } from './OrderTimeline';
import { PaymentStatusBanner } from './PaymentStatusBanner';
import { RejectionReason } from './RejectionReason';
import { TrackingPanel } from './TrackingPanel';
import { UnpaidOrderActions } from './UnpaidOrderActions';

interface OrderStatusCardProps {
  order: Order;
  /** Makes the heading a button. */
  onOpenDetails?: () => void;
}

export function OrderStatusCard({
  order,
  onOpenDetails,
}: OrderStatusCardProps): ReactNode {
  const isOverdue = useClockValue(nowMs => isReviewOverdue(order, nowMs));
  const { headline, icon, tone } = getOrderPresentation(order);
  const isUnpaid = order.status === 'awaiting_payment';
  const heading = (
    <Row>
      <Column isFlexible>
        <AppText variant="caption" color="textMuted">
          {order.kind === 'treatment' ? 'Order' : ORDER_KIND_LABELS.supplements}{' '}
          {order.reference} · {formatPrice(order.totalPence)}
        </AppText>
        <Row gap="xs">
          <AppText role="heading" variant="heading" style={styles.headline}>
            {headline}
          </AppText>
          {onOpenDetails && <Icon name="chevron-right" color="textMuted" />}
        </Row>
      </Column>
      <IconDisc icon={icon} tone={tone} size={52} />
    </Row>
  );
  return (
    <Card>
      {onOpenDetails ? (
        <Touchable
          feedback="fade"
          aria-label={`${ORDER_KIND_LABELS[order.kind]} order ${order.reference}, ${headline}. View details`}
          onPress={onOpenDetails}
        >
          {heading}
        </Touchable>
      ) : (
        heading
      )}
      {!isUnpaid && <OrderTimeline order={order} />}
      {order.carrier !== null && order.trackingNumber !== null && (
        <TrackingPanel
          carrier={order.carrier}
          trackingNumber={order.trackingNumber}
        />
      )}
      {isOverdue && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title="Sorry, this is taking longer than usual"
          message="Your order is still in the pharmacist's queue."
        />
      )}
      {order.rejectionReason !== null && (
        <RejectionReason reason={order.rejectionReason} />
      )}
      <PaymentStatusBanner order={order} />
      {order.status === 'rejected' && <MessagePharmacyButton />}
      {isUnpaid && order.paymentStatus !== 'pending' && (
        <UnpaidOrderActions order={order} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ headline: { flexShrink: 1 } });
