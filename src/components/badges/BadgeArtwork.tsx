import {
  formatCompactCount,
  type BadgeDefinition,
  type BadgeId,
  type BadgeType,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorToken } from '../../constants/colors';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

const VIEW_BOX_WIDTH = 60;
const VIEW_BOX_HEIGHT = 68;
const HEXAGON_PATH =
  'M26 1.6a8 8 0 0 1 8 0l22 12.7a8 8 0 0 1 4 6.9v25.6a8 8 0 0 1-4 6.9L34 66.4a8 8 0 0 1-8 0L4 53.7a8 8 0 0 1-4-6.9V21.2a8 8 0 0 1 4-6.9z';
const FACET_PATH =
  'M26 1.6a8 8 0 0 1 8 0l22 12.7a8 8 0 0 1 2.9 2.9L1.1 50.8A8 8 0 0 1 0 46.8V21.2a8 8 0 0 1 4-6.9z';
const INNER_OUTLINE_PATH =
  'M28 5.9a4 4 0 0 1 4 0l21.3 12.3a4 4 0 0 1 2 3.5v24.6a4 4 0 0 1-2 3.5L32 62.1a4 4 0 0 1-4 0L6.7 49.8a4 4 0 0 1-2-3.5V21.7a4 4 0 0 1 2-3.5z';
const LEAVES_PATH =
  'M30 57.5c-3.6.2-5.8-1.4-6.2-4.6 3.7-.3 5.8 1.3 6.2 4.6zM30 57.5c3.6.2 5.8-1.4 6.2-4.6-3.7-.3-5.8 1.3-6.2 4.6z';

const BADGE_ICONS: Record<BadgeType, IconName> = {
  meals: 'silverware-fork-knife',
  steps: 'shoe-print',
};

const BADGE_COLORS: Record<BadgeId, ColorToken> = {
  'meals-1': 'badgeGreen',
  'meals-10': 'badgeTeal',
  'meals-50': 'badgeViolet',
  'meals-100': 'badgeBlue',
  'meals-250': 'badgePink',
  'meals-500': 'badgeGold',
  'steps-10000': 'badgeOrange',
  'steps-100000': 'badgeBlue',
  'steps-500000': 'badgeViolet',
  'steps-1000000': 'badgeGold',
};

interface BadgeArtworkProps {
  badge: BadgeDefinition;
  isEarned?: boolean;
  width?: number;
}

/** Decorative: text beside the artwork names the badge. */
export function BadgeArtwork({
  badge,
  isEarned = true,
  width = VIEW_BOX_WIDTH,
}: BadgeArtworkProps): ReactNode {
  const { colors } = useTheme();
  const scale = width / VIEW_BOX_WIDTH;
  const background = isEarned ? BADGE_COLORS[badge.id] : 'track';
  const foreground = isEarned ? 'onBrand' : 'textMuted';
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={VIEW_BOX_HEIGHT * scale}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Path d={HEXAGON_PATH} fill={colors[background]} />
        {isEarned && (
          <Path d={FACET_PATH} fill={colors.onBrand} opacity={0.1} />
        )}
        {isEarned && (
          <Path d={LEAVES_PATH} fill={colors.onBrand} opacity={0.75} />
        )}
        <Path
          d={INNER_OUTLINE_PATH}
          fill="none"
          stroke={colors[foreground]}
          strokeOpacity={0.45}
          strokeDasharray={isEarned ? undefined : '2 3'}
        />
      </Svg>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.content,
          { paddingBottom: 4 * scale },
        ]}
      >
        <Icon
          name={BADGE_ICONS[badge.type]}
          size={18 * scale}
          color={foreground}
        />
        <AppText
          weight="bold"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: 15 * scale, lineHeight: 21 * scale }}
        >
          {formatCompactCount(badge.threshold)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
