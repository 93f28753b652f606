import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { ProgressPhoto } from '../../storage/device/PhotoLibrary';
import { PhotoThumbnail } from './PhotoThumbnail';

const THUMBNAIL_MARGIN = 4;

interface PhotoStripProps {
  photos: readonly ProgressPhoto[];
  selectedPhotoId: string;
  onSelect: (photoId: string) => void;
}

export function PhotoStrip({
  photos,
  selectedPhotoId,
  onSelect,
}: PhotoStripProps): ReactNode {
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={photos}
      extraData={selectedPhotoId}
      renderItem={({ item }) => (
        <PhotoThumbnail
          photo={item}
          isSelected={item.id === selectedPhotoId}
          onPress={() => onSelect(item.id)}
          style={styles.thumbnail}
        />
      )}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SPACING.md - THUMBNAIL_MARGIN },
  thumbnail: { width: 62, marginHorizontal: THUMBNAIL_MARGIN },
});
