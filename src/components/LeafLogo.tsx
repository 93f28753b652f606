import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { ColorToken } from '../constants/colors';
import { useTheme } from '../context/ThemeContext';

interface LeafLogoProps {
  size: number;
  color?: ColorToken;
  /** The color behind the logo. */
  veinColor?: ColorToken;
}

export function LeafLogo({
  size,
  color = 'onBrand',
  veinColor = 'brandStart',
}: LeafLogoProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G transform="rotate(10 50 50)">
          <Path
            d="M50 3C80 24 84 66 50 97 16 66 20 24 50 3z"
            fill={colors[color]}
          />
          <Path
            d="M50 32v63M50 58L37 45M50 74l15-14"
            fill="none"
            stroke={colors[veinColor]}
            strokeWidth={4.5}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}
