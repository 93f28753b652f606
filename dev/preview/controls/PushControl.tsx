import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { FakeNotification } from '../../push/subscribeToFakePushes';
import { ControlCard } from '../components/ControlCard';
import type { Preview } from '../preview';

export function PushControl({ notificationStore }: Preview): ReactElement {
  const { notifications } = useStore(notificationStore);

  function openNotification(notification: FakeNotification): void {
    notificationStore.setState({
      notifications: notifications.filter(other => other !== notification),
    });
    notification.simulateTap();
  }

  return (
    <ControlCard title="Push notifications" icon="message-badge-outline">
      {notifications.map(notification => (
        <button
          key={notification.id}
          className="control-list-item"
          onClick={() => openNotification(notification)}
        >
          <strong>{notification.title}</strong>
          <small>{notification.body}</small>
        </button>
      ))}
      <p>
        {notifications.length === 0
          ? 'None. Reply or change an order in the back office to send one.'
          : 'Click one to simulate a tap.'}
      </p>
    </ControlCard>
  );
}
