import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { usePermission } from '../../hooks/usePermission';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';

/** Shows the state of the OS permission, and how to change it. */
export function NotificationPermissionCard(): ReactNode {
  const { notificationPermission, linkOpener } = useServices();
  const { status, requestPermission } = usePermission(notificationPermission);

  switch (status) {
    case null:
      return null;
    case 'granted':
      return (
        <Banner
          tone="primary"
          title="Allowed on this phone"
          action={{ label: 'Change', onPress: () => linkOpener.openSettings() }}
        />
      );
    case 'undetermined':
      return (
        <Card>
          <Banner
            tone="neutral"
            icon="bell-outline"
            title="Not allowed on this phone yet"
            message="Nothing below can appear until you allow notifications."
          />
          <Button
            size="small"
            label="Allow notifications"
            onPress={requestPermission}
          />
        </Card>
      );
    case 'denied':
      return (
        <Card>
          <Banner
            tone="warning"
            icon="bell-off-outline"
            title="Turned off in your phone's settings"
            message="Nothing below can appear until you allow notifications there."
          />
          <Button
            size="small"
            label="Open Settings"
            onPress={() => linkOpener.openSettings()}
          />
        </Card>
      );
  }
}
