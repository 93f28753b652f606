import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { RecordContent } from '../components/layout/RecordContent';
import { OrderDetails } from '../components/orders/OrderDetails';
import { useLiveRecord } from '../hooks/useLiveRecord';
import { observeOrder } from '../services/order.service';

export function OrderPage(): ReactElement {
  const result = useLiveRecord(observeOrder, useParams().orderId);
  return (
    <RecordContent result={result} recordName="order">
      {order => <OrderDetails key={order.id} order={order} />}
    </RecordContent>
  );
}
