import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../constants/layout';
import { createThemedStyles } from '../helpers/createThemedStyles';

/** Decorative: text beside the bar states the value. fraction is clamped to 0..1. */
export function LinearProgress({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles();
  const percentage = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.track },
  fill: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
