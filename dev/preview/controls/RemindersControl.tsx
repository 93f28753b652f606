import { formatLocalDateTime } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ControlCard } from '../components/ControlCard';
import type { Preview } from '../preview';

export function RemindersControl({ platform }: Preview): ReactElement {
  const { reminderScheduler } = platform;
  const { reminders } = useStore(reminderScheduler.store);
  return (
    <ControlCard title="Scheduled reminders" icon="bell-outline">
      {reminders.map(reminder => (
        <button
          key={reminder.id}
          className="control-list-item"
          onClick={() => reminderScheduler.tapReminder(reminder.type)}
        >
          <strong>{reminder.text}</strong>
          <small>{formatLocalDateTime(reminder.fireAt)}</small>
        </button>
      ))}
      <p>
        {reminders.length === 0
          ? 'None scheduled.'
          : 'Click one to simulate a tap on its notification.'}
      </p>
    </ControlCard>
  );
}
