import {
  formatPrice,
  formatUkDateTime,
  ORDER_KIND_LABELS,
  type Order,
} from '@sorrel/domain';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { QueueContext } from '../../context/QueueContext';
import { getPatientName } from '../../helpers/formats';
import { DeliveryFooter } from '../dispatch/DeliveryFooter';
import { DispatchFooter } from '../dispatch/DispatchFooter';
import { InitialsAvatar } from '../InitialsAvatar';
import { BackButton } from '../layout/BackButton';
import { PageBody, PageFrame } from '../layout/PageFrame';
import { MessagePatientButton } from '../messages/MessagePatientButton';
import { FailedRefundAlert } from './FailedRefundAlert';
import { OrderStageNotice } from './OrderStageNotice';

interface OrderFrameProps {
  order: Order;
  /** Shown while the order is in review. */
  reviewFooter?: ReactNode;
  children: ReactNode;
}

function describeOrder({
  reference,
  kind,
  items,
  totalPence,
  paidAt,
}: Order): string {
  const contents =
    kind === 'treatment'
      ? items.map(item => item.name).join(', ')
      : ORDER_KIND_LABELS[kind];
  const price = formatPrice(totalPence);
  const payment =
    paidAt === null
      ? `${price} not paid`
      : `paid ${price} on ${formatUkDateTime(paidAt)}`;
  return `Order ${reference} · ${contents} · ${payment}`;
}

/** An order's header, notices and the actions that its status allows. */
export function OrderFrame({
  order,
  reviewFooter,
  children,
}: OrderFrameProps): ReactElement {
  const isInQueue = useContext(QueueContext) !== null;
  const patientName = getPatientName(order);
  return (
    <PageFrame
      title={patientName}
      subtitle={describeOrder(order)}
      leading={
        isInQueue ? (
          <InitialsAvatar name={patientName} />
        ) : (
          <BackButton listPath="/orders" />
        )
      }
      actions={
        order.userId !== null && <MessagePatientButton userId={order.userId} />
      }
    >
      <PageBody>
        <OrderStageNotice order={order} />
        {order.paymentStatus === 'refund_failed' && (
          <FailedRefundAlert order={order} />
        )}
        {children}
      </PageBody>
      {order.status === 'in_review' && reviewFooter}
      {order.status === 'approved' && <DispatchFooter order={order} />}
      {order.status === 'dispatched' && <DeliveryFooter order={order} />}
    </PageFrame>
  );
}
