import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const CORNERS_PATH =
  'M3 44V23A20 20 0 0 1 23 3h21M236 3h21a20 20 0 0 1 20 20v21M277 140v21a20 20 0 0 1-20 20h-21M44 181H23a20 20 0 0 1-20-20v-21';

interface ViewfinderProps {
  hasCamera: boolean;
  onTypeNumber: () => void;
}

export function Viewfinder({
  hasCamera,
  onTypeNumber,
}: ViewfinderProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 280 184">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={hasCamera ? colors.inversePrimary : colors.inverseMuted}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Touchable
        aria-label="Type the number"
        onPress={onTypeNumber}
        style={styles.button}
      >
        <Icon name="keyboard-outline" size={18} color="onBrand" />
        <AppText variant="label" color="onBrand">
          Type the number
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    minHeight: 120,
    // Leaves room for a panel, so that the frame does not move when one opens.
    maxHeight: '50%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.md,
  },
  frame: { width: '78%', height: 184, flexShrink: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.onBrandOverlay,
    backgroundColor: colors.scrim,
  },
}));
