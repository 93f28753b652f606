import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { ColorToken } from '../constants/colors';
import { useTheme } from '../context/ThemeContext';

interface DividerProps {
  color?: ColorToken;
  isDashed?: boolean;
}

export function Divider({
  color = 'border',
  isDashed = false,
}: DividerProps): ReactNode {
  const { colors } = useTheme();
  if (!isDashed) {
    return <View style={{ height: 1, backgroundColor: colors[color] }} />;
  }
  // iOS does not draw a dashed border on a single side of a view.
  return (
    <View aria-hidden>
      <Svg width="100%" height={1}>
        <Line
          x1="0"
          y1="0.5"
          x2="100%"
          y2="0.5"
          stroke={colors[color]}
          strokeDasharray="3 3"
        />
      </Svg>
    </View>
  );
}
