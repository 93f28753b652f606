import { useState, type ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MAX_FIXED_SHAPE_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export const PHOTO_ASPECT_RATIO = 3 / 4;

interface PhotoImageProps {
  uri: string;
  resizeMode: 'cover' | 'contain';
  /** Omit it inside a labelled control. */
  accessibilityLabel?: string;
  /** Shown when the file cannot be loaded. */
  errorText?: string;
  style: StyleProp<ViewStyle>;
}

export function PhotoImage({
  uri,
  resizeMode,
  accessibilityLabel,
  errorText = "We couldn't find this photo on your phone",
  style,
}: PhotoImageProps): ReactNode {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, style]}>
      {failedUri === uri ? (
        <>
          <Icon name="image-off-outline" color="onInverseSurfaceMuted" />
          <AppText
            variant="caption"
            align="center"
            color="onInverseSurfaceMuted"
            maxFontSizeMultiplier={MAX_FIXED_SHAPE_FONT_SCALE}
          >
            {errorText}
          </AppText>
        </>
      ) : (
        <Image
          accessible={accessibilityLabel !== undefined}
          aria-label={accessibilityLabel}
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMode={resizeMode}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    overflow: 'hidden',
    backgroundColor: colors.inverseSurface,
  },
}));
