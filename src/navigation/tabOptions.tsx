import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { FONT_FAMILIES } from '../constants/typography';
import { useTheme } from '../context/ThemeContext';
import { createThemedStyles } from '../helpers/createThemedStyles';

const TAB_BAR_HEIGHT = 56;

export function createTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={25} color={focused ? 'primary' : 'textMuted'} />
    ),
  };
}

export function useTabBarOptions(): BottomTabNavigationOptions {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
    tabBarLabelPosition: 'below-icon',
    // Five labels fill 320 pt. iOS offers its large content viewer instead.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: styles.label,
    tabBarBadgeStyle: styles.badge,
  };
}

const useStyles = createThemedStyles(colors => ({
  // fontWeight overrides the navigation theme's, which would make Android
  // fall back to the system font.
  label: {
    fontFamily: FONT_FAMILIES.semibold,
    fontWeight: 'normal',
    fontSize: 12,
    lineHeight: 16,
    // Reclaims the item's padding, so that "Messages" fits at 320 pt.
    marginHorizontal: -5,
    maxWidth: 80,
  },
  badge: {
    fontFamily: FONT_FAMILIES.bold,
    fontWeight: 'normal',
    fontSize: 12,
    color: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
