import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { OrderHistoryCard } from '../components/audit/OrderHistoryCard';
import { DeliveryCard } from '../components/dispatch/DeliveryCard';
import { PageColumns } from '../components/layout/PageFrame';
import { RecordContent } from '../components/layout/RecordContent';
import { OrderFrame } from '../components/orders/OrderFrame';
import { OrderItemsCard } from '../components/orders/OrderItemsCard';
import { OrderPatientCard } from '../components/patients/PatientDetails';
import { useLiveRecord } from '../hooks/useLiveRecord';
import { observeOrder } from '../services/order.service';

/** What packing an order needs; it omits the check-in. */
export function DispatchOrderPage(): ReactElement {
  const result = useLiveRecord(observeOrder, useParams().orderId);
  return (
    <RecordContent result={result} recordName="order">
      {order => (
        <OrderFrame key={order.id} order={order}>
          <PageColumns
            main={
              <>
                <OrderItemsCard order={order} />
                <DeliveryCard order={order} />
              </>
            }
            side={
              <>
                <OrderPatientCard userId={order.userId} />
                <OrderHistoryCard orderId={order.id} />
              </>
            }
          />
        </OrderFrame>
      )}
    </RecordContent>
  );
}
