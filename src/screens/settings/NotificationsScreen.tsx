import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { NotificationExampleCard } from '../../components/settings/NotificationExampleCard';
import { NotificationPermissionCard } from '../../components/settings/NotificationPermissionCard';
import { SwitchRow } from '../../components/SwitchRow';
import { SyncStatusBanner } from '../../components/SyncStatusBanner';
import { useServices } from '../../context/ServicesContext';
import { useSaveSettings } from '../../hooks/settings/useSaveSettings';
import { useProfile } from '../../hooks/sync/useProfile';

export function NotificationsScreen(): ReactNode {
  const { pushService } = useServices();
  const { profile } = useProfile();
  const saveSettings = useSaveSettings();
  return (
    <ScrollScreen header={<ScreenHeader title="Notifications" />}>
      <SyncStatusBanner />
      <NotificationPermissionCard />

      <SectionTitle title="Key dates" />
      <ListCard>
        <SwitchRow
          icon="bell-outline"
          title="Reminders"
          subtitle="They work offline too"
          isOn={profile.remindersEnabled}
          onChange={isOn => saveSettings({ remindersEnabled: isOn })}
        />
        {profile.remindersEnabled && (
          <SwitchRow
            icon="calendar-check-outline"
            title="Next order opens"
            subtitle="At 8am UK time on the day"
            isOn={profile.orderOpensReminderEnabled}
            onChange={isOn => saveSettings({ orderOpensReminderEnabled: isOn })}
          />
        )}
        {profile.remindersEnabled && (
          <SwitchRow
            icon="clipboard-check-outline"
            title="Check on an order"
            subtitle="24 hours after you pay"
            isOn={profile.reviewDoneReminderEnabled}
            onChange={isOn => saveSettings({ reviewDoneReminderEnabled: isOn })}
          />
        )}
      </ListCard>

      <SectionTitle title="From the pharmacy" />
      <ListCard>
        {pushService === null ? (
          <ListRow
            icon="message-text-outline"
            tone="neutral"
            title="Replies and order updates"
            subtitle="These don't send a notification. Open Sorrel to see them."
          />
        ) : (
          <SwitchRow
            icon="message-text-outline"
            title="Replies and order updates"
            subtitle="As soon as they happen"
            isOn={profile.notificationsEnabled}
            onChange={isOn => saveSettings({ notificationsEnabled: isOn })}
          />
        )}
      </ListCard>
      <NotificationExampleCard />
    </ScrollScreen>
  );
}
