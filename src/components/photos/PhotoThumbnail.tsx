import { formatShortDate, getLocalDate } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from '../../constants/layout';
import { MAX_FIXED_SHAPE_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { usePhotoLibrary } from '../../hooks/photos/usePhotoLibrary';
import type { ProgressPhoto } from '../../storage/device/PhotoLibrary';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { PHOTO_ASPECT_RATIO, PhotoImage } from './PhotoImage';
import { describePhoto, formatPhotoDate } from './photoTexts';

interface PhotoThumbnailProps {
  photo: ProgressPhoto;
  showsYear?: boolean;
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({
  photo,
  showsYear = false,
  isSelected,
  onPress,
  style,
}: PhotoThumbnailProps): ReactNode {
  const styles = useStyles();
  const { thumbnailUri } = usePhotoLibrary().getPhotoUris(photo.id);
  return (
    <Touchable
      aria-label={describePhoto(photo)}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.thumbnail, style]}
    >
      <PhotoImage
        uri={thumbnailUri}
        resizeMode="cover"
        errorText="Missing"
        style={[StyleSheet.absoluteFill, styles.image]}
      />
      <AppText
        variant="caption"
        color="onBrand"
        align="center"
        maxFontSizeMultiplier={MAX_FIXED_SHAPE_FONT_SCALE}
        style={styles.date}
      >
        {showsYear
          ? formatPhotoDate(photo)
          : formatShortDate(getLocalDate(photo.takenAt))}
      </AppText>
      {isSelected && (
        <View style={[StyleSheet.absoluteFill, styles.selection]} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    justifyContent: 'flex-end',
    borderRadius: RADII.input,
    overflow: 'hidden',
  },
  // Keeps errorText on one line and clear of the date.
  image: { paddingHorizontal: 0, paddingBottom: 20 },
  date: { paddingVertical: 2, fontSize: 12, backgroundColor: colors.scrim },
  selection: {
    borderRadius: RADII.input,
    borderWidth: 3,
    borderColor: colors.inversePrimary,
  },
}));
