import type { OrderStage, OrderStatus } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { Icon, type IconName } from '../Icon';

const STAGE_MARKER_SIZE = 26;

const CURRENT_STAGE_ICONS: Record<OrderStatus, IconName> = {
  awaiting_payment: 'credit-card-outline',
  in_review: 'clock-outline',
  approved: 'check',
  rejected: 'close',
  dispatched: 'truck-outline',
  delivered: 'check',
  cancelled: 'close',
};

export function StageMarker({
  stage: { status, progress },
}: {
  stage: OrderStage;
}): ReactNode {
  const styles = useStyles();
  if (progress === 'upcoming') {
    return <View style={[styles.marker, styles.upcoming]} />;
  }
  const isCurrent = progress === 'current';
  return (
    <View
      style={[
        styles.marker,
        isCurrent && styles.current,
        status === 'rejected' && styles.rejected,
        status === 'cancelled' && styles.cancelled,
      ]}
    >
      <Icon
        name={isCurrent ? CURRENT_STAGE_ICONS[status] : 'check'}
        size={16}
        color="surface"
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  marker: {
    width: STAGE_MARKER_SIZE,
    height: STAGE_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: STAGE_MARKER_SIZE / 2,
    backgroundColor: colors.primary,
  },
  upcoming: {
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  current: { boxShadow: `0 0 0 4px ${colors.primarySurface}` },
  rejected: {
    backgroundColor: colors.danger,
    boxShadow: `0 0 0 4px ${colors.dangerSurface}`,
  },
  cancelled: {
    backgroundColor: colors.textMuted,
    boxShadow: `0 0 0 4px ${colors.neutralSurface}`,
  },
}));
