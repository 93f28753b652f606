import type { Order } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useDraft } from '../../context/DraftContext';
import { useStaffMember } from '../../context/SessionContext';
import { useTreatmentHistory } from '../../hooks/useOrders';
import { OrderHistoryCard } from '../audit/OrderHistoryCard';
import { DeliveryCard } from '../dispatch/DeliveryCard';
import { PageColumns } from '../layout/PageFrame';
import { OrderPatientCard } from '../patients/PatientDetails';
import { CheckInCard } from '../review/CheckInCard';
import { CheckInWeightsCard } from '../review/CheckInWeightsCard';
import { ReviewFooter } from '../review/ReviewFooter';
import { ReviewNoteCard, UnsavedNoteCard } from '../review/ReviewNoteCard';
import { OrderFrame } from './OrderFrame';
import { OrderItemsCard } from './OrderItemsCard';
import { PatientOrdersCard } from './PatientOrdersCard';

export function OrderDetails({ order }: { order: Order }): ReactElement {
  const [note, setNote] = useDraft(`reviewNote/${order.id}`);
  const history = useTreatmentHistory(order);
  const canReview =
    useStaffMember().role === 'pharmacist' && order.status === 'in_review';

  return (
    <OrderFrame
      order={order}
      reviewFooter={
        <ReviewFooter
          order={order}
          note={note}
          onNoteSaved={() => setNote('')}
        />
      }
    >
      <PageColumns
        main={
          <>
            {order.checkIn && (
              <CheckInCard checkIn={order.checkIn} history={history} />
            )}
            {canReview && <ReviewNoteCard note={note} onChange={setNote} />}
            {!canReview && note !== '' && (
              <UnsavedNoteCard note={note} onChange={setNote} />
            )}
            <OrderItemsCard order={order} />
            <OrderHistoryCard orderId={order.id} />
          </>
        }
        side={
          <>
            {order.checkIn && (
              <CheckInWeightsCard order={order} history={history} />
            )}
            {order.userId !== null && (
              <PatientOrdersCard userId={order.userId} currentOrder={order} />
            )}
            <OrderPatientCard userId={order.userId} />
            <DeliveryCard order={order} />
          </>
        }
      />
    </OrderFrame>
  );
}
