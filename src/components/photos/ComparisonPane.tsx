import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import { usePhotoLibrary } from '../../hooks/photos/usePhotoLibrary';
import type { ProgressPhoto } from '../../storage/device/PhotoLibrary';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { PhotoImage } from './PhotoImage';
import { formatPhotoDate } from './photoTexts';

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
  return (
    <Column isFlexible gap="xs">
      <PhotoImage
        uri={photoUri}
        resizeMode="cover"
        accessibilityLabel={`${label}, ${dateText}`}
        style={styles.image}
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
  image: { aspectRatio: 9 / 16, borderRadius: RADII.input },
});
