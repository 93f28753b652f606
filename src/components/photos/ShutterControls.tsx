import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import {
  SELF_TIMER_SECONDS,
  useSelfTimer,
} from '../../hooks/photos/useSelfTimer';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

interface ShutterControlsProps {
  canCapture: boolean;
  onCapture: () => void;
  onSwitchCamera: () => void;
}

/** The countdown over the live image, and the bar with the timer, shutter and camera switch. */
export function ShutterControls({
  canCapture,
  onCapture,
  onSwitchCamera,
}: ShutterControlsProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  const { remainingSeconds, startTimer, cancelTimer } = useSelfTimer(
    canCapture,
    onCapture,
  );
  const isCountingDown = remainingSeconds !== null;
  useAnnouncement(isCountingDown ? String(remainingSeconds) : null);
  return (
    <>
      <View style={styles.viewfinder}>
        {isCountingDown && (
          <View style={styles.countdown}>
            <AppText
              role="timer"
              variant="display"
              color="onBrand"
              allowFontScaling={false}
              style={styles.countdownText}
            >
              {remainingSeconds}
            </AppText>
          </View>
        )}
      </View>
      <Column gap="sm" style={[styles.bar, { paddingBottom }]}>
        <AppText variant="caption" color="onBrand" align="center">
          Kept in Sorrel only, not in your camera roll
        </AppText>
        <Row justify="space-evenly">
          <IconButton
            variant="overlay"
            icon={isCountingDown ? 'timer-off-outline' : 'timer-outline'}
            accessibilityLabel={
              isCountingDown
                ? 'Cancel the timer'
                : `Start a ${SELF_TIMER_SECONDS}-second timer`
            }
            onPress={isCountingDown ? cancelTimer : startTimer}
          />
          <Touchable
            aria-label="Take the photo"
            disabled={!canCapture}
            onPress={() => onCapture()}
            style={styles.shutterRing}
          >
            <View style={[styles.shutter, !canCapture && styles.disabled]} />
          </Touchable>
          <IconButton
            variant="overlay"
            icon="camera-flip-outline"
            accessibilityLabel="Switch camera"
            isDisabled={!canCapture}
            onPress={onSwitchCamera}
          />
        </Row>
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewfinder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  countdown: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
  },
  // Legible from across a room.
  countdownText: { fontSize: 68, lineHeight: 84 },
  bar: { padding: SPACING.md, backgroundColor: colors.scrim },
  shutterRing: {
    padding: 4,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.onBrand,
  },
  shutter: {
    width: 60,
    height: 60,
    borderRadius: RADII.pill,
    backgroundColor: colors.onBrand,
  },
  disabled: { opacity: 0.4 },
}));
