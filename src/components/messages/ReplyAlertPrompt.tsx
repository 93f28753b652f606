import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useProfile } from '../../hooks/sync/useProfile';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePermission } from '../../hooks/usePermission';
import { Banner } from '../Banner';

/** Offers the notification permission to a patient who is awaiting a reply. */
export function ReplyAlertPrompt(): ReactNode {
  const { pushService, notificationPermission } = useServices();
  const { status, requestPermission } = usePermission(notificationPermission);
  const { profile } = useProfile();
  const isOnline = useIsOnline();
  const canReceivePush =
    isOnline && pushService !== null && profile.notificationsEnabled;
  if (!canReceivePush || status !== 'undetermined') {
    return null;
  }
  return (
    <View style={styles.prompt}>
      <Banner
        tone="neutral"
        icon="bell-outline"
        title="Get notified when we reply"
        action={{ label: 'Turn on', onPress: requestPermission }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { paddingTop: SPACING.sm } });
