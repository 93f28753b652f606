import type { ReactNode } from 'react';
import { useReminderOptIn } from '../../hooks/orders/useReminderOptIn';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconNote } from '../orders/IconNote';

/** Asks for the notification permission straight after an order is placed. */
export function ReviewReminderCard(): ReactNode {
  const { status, enableReminder } = useReminderOptIn('reviewDone');
  if (status === 'loading') {
    return null;
  }
  if (status === 'enabled') {
    return (
      <Banner
        tone="primary"
        icon="bell-check-outline"
        title="We'll remind you to check back tomorrow"
      />
    );
  }
  return (
    <Card>
      <IconNote
        icon="bell-outline"
        text="Get a reminder to check this order, and when your next one opens. Reminders never say what you've ordered."
      />
      <Button
        variant="secondary"
        size="small"
        label={status === 'denied' ? 'Open Settings' : 'Turn on reminders'}
        onPress={enableReminder}
      />
    </Card>
  );
}
