import {
  CARRIER_LABELS,
  formatTrackingNumber,
  getTrackingUrl,
  type Carrier,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_GAP, RADII } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { useOpenLink } from '../../hooks/useOpenLink';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { TextColumn } from '../TextColumn';

interface TrackingPanelProps {
  carrier: Carrier;
  trackingNumber: string;
}

export function TrackingPanel({
  carrier,
  trackingNumber,
}: TrackingPanelProps): ReactNode {
  const styles = useStyles();
  const { clipboard, haptics } = useServices();
  const showToast = useShowToast();
  const openLink = useOpenLink();
  const carrierName = CARRIER_LABELS[carrier];

  function copyTrackingNumber(): void {
    clipboard.copyText(trackingNumber);
    haptics.playEffect('selection');
    showToast({ message: 'Tracking number copied' });
  }

  return (
    <View style={styles.panel}>
      <TextColumn minWidth={136}>
        <AppText variant="caption" color="textMuted">
          {carrierName} tracking number
        </AppText>
        <AppText selectable weight="bold">
          {formatTrackingNumber(trackingNumber)}
        </AppText>
      </TextColumn>
      <Row gap="xs">
        <IconButton
          icon="content-copy"
          accessibilityLabel="Copy tracking number"
          onPress={copyTrackingNumber}
        />
        <IconButton
          icon="open-in-new"
          accessibilityLabel={`Track with ${carrierName}`}
          onPress={() =>
            openLink(
              getTrackingUrl(carrier, trackingNumber),
              `We couldn't open your browser. Enter the number on the ${carrierName} website.`,
            )
          }
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: 8,
    paddingLeft: CARD_GAP,
    paddingRight: 8,
    borderRadius: RADII.input,
    backgroundColor: colors.background,
  },
}));
