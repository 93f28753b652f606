import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

/** Decorates the top right corner of its parent. */
export function Confetti(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={44} height={52} viewBox="0 0 44 52">
        <Path
          d="M24 12q1.5 9.5 11 11-9.5 1.5-11 11-1.5-9.5-11-11 9.5-1.5 11-11z"
          fill={colors.carbs}
        />
        <Path
          d="M10 36q1 5 6 6-5 1-6 6-1-5-6-6 5-1 6-6z"
          fill={colors.protein}
        />
        <Circle cx={9} cy={10} r={2.5} fill={colors.fat} />
        <Circle cx={36} cy={8} r={2} fill={colors.onBrand} />
        <Circle cx={34} cy={41} r={3} fill={colors.fibre} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 5, right: 8 },
});
