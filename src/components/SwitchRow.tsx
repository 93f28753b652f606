import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { RADII } from '../constants/layout';
import { createThemedStyles } from '../helpers/createThemedStyles';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_OFFSET = 20;
const ANIMATION_DURATION_MS = 160;

interface SwitchRowProps {
  icon: IconName;
  title: string;
  /** Gives the reason while isDisabled. */
  subtitle: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A ListRow that is one switch, for touch and for screen readers. */
export function SwitchRow({
  isOn,
  isDisabled = false,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(
    () => ({
      transform: [
        {
          translateX: withTiming(isOn ? THUMB_OFFSET : 0, {
            duration: ANIMATION_DURATION_MS,
          }),
        },
      ],
    }),
    [isOn],
  );
  return (
    <Touchable
      role="switch"
      feedback="fade"
      aria-checked={isOn}
      aria-label={`${rowProps.title}. ${rowProps.subtitle}`}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        tone={isDisabled ? 'neutral' : 'primary'}
        trailing={
          <View
            style={[
              styles.track,
              isOn && styles.checkedTrack,
              isDisabled && styles.disabledTrack,
            ]}
          >
            <Animated.View
              style={[styles.thumb, isOn && styles.checkedThumb, thumbPosition]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: { backgroundColor: colors.primary },
  disabledTrack: { opacity: 0.4 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    backgroundColor: colors.onBrand,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
