import { getInitials } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../constants/layout';
import { MAX_FIXED_SHAPE_FONT_SCALE } from '../constants/typography';
import { createThemedStyles } from '../helpers/createThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function InitialsAvatar({
  displayName,
}: {
  displayName: string;
}): ReactNode {
  const styles = useStyles();
  const initials = getInitials(displayName);
  return (
    <View aria-hidden style={styles.avatar}>
      {initials === '' ? (
        <Icon name="account-outline" />
      ) : (
        <AppText
          weight="bold"
          color="primary"
          maxFontSizeMultiplier={MAX_FIXED_SHAPE_FONT_SCALE}
        >
          {initials}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.accent,
  },
}));
