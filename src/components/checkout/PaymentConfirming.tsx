import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenOrdersTab } from '../../hooks/orders/useOpenOrdersTab';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ScrollScreen } from '../ScrollScreen';

export function PaymentConfirming(): ReactNode {
  const openOrdersTab = useOpenOrdersTab();
  const title = "We're confirming your payment";
  useAnnouncement(title);
  return (
    <ScrollScreen
      header={null}
      footer={
        <Button
          variant="secondary"
          label="Back to Orders"
          onPress={openOrdersTab}
        />
      }
    >
      <View style={styles.content}>
        <EmptyState
          illustration="timer"
          title={title}
          message="Your bank is taking a little longer than usual. There's no need to pay again, and you can leave this screen. Orders will show the result."
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
