import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { RADII } from '../../constants/layout';
import { usePhotoLibrary } from '../../hooks/photos/usePhotoLibrary';
import type { ProgressPhoto } from '../../storage/device/PhotoLibrary';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { PhotoImage } from './PhotoImage';
import { formatPhotoDate } from './photoTexts';

// Leaves room for the date and note in a 568 pt window.
const IMAGE_HEIGHT_FRACTION = 0.34;

interface ComparisonPaneProps {
  label: string;
  photo: ProgressPhoto;
}

export function ComparisonPane({
  label,
  photo,
}: ComparisonPaneProps): ReactNode {
  const { photoUri } = usePhotoLibrary().getPhotoUris(photo.id);
  const dateText = formatPhotoDate(photo);
  const height = useWindowDimensions().height * IMAGE_HEIGHT_FRACTION;
  return (
    <Column isFlexible gap="xs">
      <PhotoImage
        uri={photoUri}
        resizeMode="cover"
        accessibilityLabel={`${label}, ${dateText}`}
        style={[styles.image, { height }]}
      />
      <AppText variant="label" color="onInverseSurface" align="center">
        {dateText}
      </AppText>
      {photo.note !== null && (
        <AppText variant="caption" color="onInverseSurfaceMuted" align="center">
          {photo.note}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: RADII.input },
});
