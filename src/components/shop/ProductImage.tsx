import { getProductImageUrl } from '@sorrel/domain';
import type { ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADII } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { Icon } from '../Icon';

interface ProductImageProps {
  imageId: string | null;
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A decorative square. Its icon shows until the image loads, and without one. */
export function ProductImage({
  imageId,
  isDimmed = false,
  style,
}: ProductImageProps): ReactNode {
  const styles = useStyles();
  const { firebase } = useServices();
  return (
    <View
      aria-hidden
      needsOffscreenAlphaCompositing={isDimmed}
      style={[styles.frame, isDimmed && styles.dimmed, style]}
    >
      <Icon name="bottle-tonic-outline" size={40} color="onPrimarySurface" />
      {imageId !== null && (
        <Image
          accessibilityIgnoresInvertColors
          source={{
            uri: getProductImageUrl(firebase.functionsBaseUrl, imageId),
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: colors.primarySurface,
  },
  dimmed: { opacity: 0.5 },
}));
