import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { useReminderOptIn } from '../../hooks/orders/useReminderOptIn';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

/** The reminder line of the dark card. Pressing it asks for the OS permission. */
export function OrderOpensReminder(): ReactNode {
  const { status, enableReminder } = useReminderOptIn('orderOpens');
  if (status === 'loading') {
    return null;
  }
  if (status === 'enabled') {
    return (
      <Row gap="xs">
        <Icon name="bell-outline" size={16} color="onInverseSurfaceMuted" />
        <AppText isFlexible variant="caption" color="onInverseSurfaceMuted">
          We'll remind you at 8am
        </AppText>
      </Row>
    );
  }
  const label =
    status === 'denied'
      ? 'Allow reminders in phone settings'
      : 'Remind me at 8am';
  return (
    <Touchable feedback="fade" aria-label={label} onPress={enableReminder}>
      <Row gap="xs" style={styles.button}>
        <Icon name="bell-plus-outline" size={18} color="inversePrimary" />
        <AppText
          isFlexible
          variant="caption"
          weight="bold"
          color="inversePrimary"
        >
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { minHeight: MIN_TOUCH_SIZE } });
