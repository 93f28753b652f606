import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_GAP, RADII, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface SuggestionTileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  accessibilityLabel: string;
  onPress: () => void;
}

export function SuggestionTile({
  icon,
  title,
  subtitle,
  accessibilityLabel,
  onPress,
}: SuggestionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.tile}
    >
      <Icon name={icon} size={18} />
      <View style={styles.texts}>
        <AppText variant="caption" weight="semibold">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: SPACING.sm,
    paddingRight: CARD_GAP,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  texts: { maxWidth: 160 },
}));
