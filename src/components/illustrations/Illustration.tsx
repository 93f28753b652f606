import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { ILLUSTRATION_PATHS, type IllustrationName } from './illustrationPaths';

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const { colors } = useTheme();
  const { body, highlight, lines } = ILLUSTRATION_PATHS[name];
  return (
    <View aria-hidden>
      <Svg width={180} height={124} viewBox="0 0 190 130">
        <Ellipse cx={95} cy={66} rx={92} ry={62} fill={colors.primarySurface} />
        <Path
          d="M18 72c13 5 19 16 17 32-13-5-19-16-17-32z"
          fill={colors.accent}
        />
        <Path
          d="M171 62c3 19-3 33-18 42-4-19 2-33 18-42z"
          fill={colors.accent}
        />
        <Circle cx={160} cy={26} r={6} fill={colors.carbs} />
        <Circle cx={26} cy={40} r={4} fill={colors.protein} />
        <G
          transform="translate(45 16)"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={body} fill={colors.surface} />
          <Path d={highlight} fill={colors.primarySurface} />
          <Path d={lines} fill="none" />
        </G>
      </Svg>
    </View>
  );
}
