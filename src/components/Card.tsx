import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_GAP, RADII, SHADOWS, SPACING } from '../constants/layout';
import { createThemedStyles } from '../helpers/createThemedStyles';
import { GradientFill } from './GradientFill';
import { Touchable } from './Touchable';

interface CardProps {
  /** "inverse" is the dark slate card and "brand" the green gradient card. */
  variant?: 'surface' | 'inverse' | 'brand';
  /** Makes the whole card one button. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'surface',
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  const content = (
    <>
      {variant === 'brand' && <GradientFill />}
      {children}
    </>
  );
  if (onPress) {
    return (
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
        style={cardStyle}
      >
        {content}
      </Touchable>
    );
  }
  return <View style={cardStyle}>{content}</View>;
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: CARD_GAP, padding: SPACING.md },
  surface: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  inverse: {
    borderRadius: RADII.largeCard,
    backgroundColor: colors.inverseSurface,
  },
  brand: {
    borderRadius: RADII.largeCard,
    backgroundColor: colors.brandEnd,
    overflow: 'hidden',
  },
}));
