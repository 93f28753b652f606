import { formatBadgeTitle, type BadgeDefinition } from '@sorrel/domain';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, RADII, SHADOWS, SPACING } from '../../constants/layout';
import { MAX_HEADER_FONT_SCALE } from '../../constants/typography';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { BadgeArtwork } from './BadgeArtwork';
import { Confetti } from './Confetti';

const CELEBRATION_DURATION_MS = 4_000;

interface BadgeCelebrationProps {
  badges: readonly BadgeDefinition[];
  onEnd: () => void;
}

/**
 * A banner over the header, clear of the search box and toasts. Touches pass
 * through it. Reanimated skips both animations when motion is reduced.
 */
export function BadgeCelebration({
  badges,
  onEnd,
}: BadgeCelebrationProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const latestBadge = badges.at(-1);
  const heading =
    badges.length === 1
      ? 'New badge. Well done!'
      : `${badges.length} new badges. Well done!`;
  const titles = badges.map(formatBadgeTitle).join(' · ');
  useAnnouncement(`${heading} ${titles}`);

  useEffect(() => {
    const timer = setTimeout(onEnd, CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [badges, onEnd]);

  return (
    <View style={[styles.container, { top }]}>
      <Animated.View entering={FadeInUp.duration(220)} style={styles.banner}>
        <Confetti />
        {latestBadge && (
          <Animated.View entering={ZoomIn.delay(120).duration(320)}>
            <BadgeArtwork badge={latestBadge} width={48} />
          </Animated.View>
        )}
        <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
          <Column isFlexible>
            <AppText variant="caption" weight="semibold" color="inversePrimary">
              {heading}
            </AppText>
            <AppText
              variant={badges.length === 1 ? 'subheading' : 'label'}
              color="onInverseSurface"
            >
              {titles}
            </AppText>
          </Column>
        </MaxFontScaleContext>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    pointerEvents: 'none',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    paddingLeft: CARD_GAP,
    paddingRight: 52,
    paddingVertical: 3,
    borderRadius: RADII.largeCard,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.raised,
  },
}));
