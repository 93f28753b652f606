import { dispatchOrderCallable, type Order } from '@sorrel/domain';
import { useContext, type ReactElement } from 'react';
import { QueueContext } from '../../context/QueueContext';
import { formatOrderTitle } from '../../helpers/formats';
import { showSuccessNotification } from '../../helpers/notifications';
import { PageFooter } from '../layout/PageFrame';
import { TrackingForm } from './TrackingForm';

export function DispatchFooter({ order }: { order: Order }): ReactElement {
  const queue = useContext(QueueContext);

  function handleDispatched(): void {
    showSuccessNotification(`${formatOrderTitle(order)} dispatched`);
    queue?.openNextItem();
  }

  return (
    <PageFooter>
      <TrackingForm
        order={order}
        callable={dispatchOrderCallable}
        submitLabel={queue ? 'Dispatch and next' : 'Dispatch'}
        onSaved={handleDispatched}
      />
    </PageFooter>
  );
}
