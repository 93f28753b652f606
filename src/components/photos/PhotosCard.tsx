import { useNavigation } from '@react-navigation/native';
import { formatNumber } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { usePhotos, useReloadPhotos } from '../../hooks/photos/usePhotos';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { CardSkeleton } from '../CardSkeleton';
import { Row } from '../Row';
import { TextLink } from '../TextLink';
import { AddPhotoSheet } from './AddPhotoSheet';
import { AddPhotoTile } from './AddPhotoTile';
import { PhotoThumbnail } from './PhotoThumbnail';

const THUMBNAIL_COUNT = 3;
const CELL_PADDING = 4;

export function PhotosCard({
  onOpenGallery,
}: {
  onOpenGallery: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const { photos, status } = usePhotos();
  const reloadPhotos = useReloadPhotos();
  const [isAdding, setIsAdding] = useState(false);

  if (status === 'pending') {
    return (
      <CardSkeleton
        accessibilityLabel="Loading your photos"
        contentHeight={100}
      />
    );
  }
  if (status === 'error') {
    return (
      <Banner
        tone="danger"
        title="We couldn't load your photos"
        action={{ label: 'Try again', onPress: reloadPhotos }}
      />
    );
  }
  return (
    <Card>
      <CardHeader
        title="Photos"
        caption="Never leave this phone"
        captionIcon="lock-outline"
      />
      <View style={styles.cells}>
        <View style={styles.cell}>
          <AddPhotoTile onPress={() => setIsAdding(true)} />
        </View>
        {photos.slice(0, THUMBNAIL_COUNT).map(photo => (
          <View key={photo.id} style={styles.cell}>
            <PhotoThumbnail
              photo={photo}
              onPress={() =>
                navigation.navigate('PhotoViewer', { photoId: photo.id })
              }
            />
          </View>
        ))}
        {photos.length === 0 && (
          <AppText isFlexible color="textMuted" style={styles.invitation}>
            A photo now and then shows changes that the scales can miss.
          </AppText>
        )}
      </View>
      {photos.length > 1 && (
        <Row canWrap justify="space-between">
          <TextLink
            label="Compare"
            onPress={() => navigation.navigate('ComparePhotos')}
          />
          <TextLink
            label={`See all ${formatNumber(photos.length)} photos`}
            onPress={onOpenGallery}
          />
        </Row>
      )}
      <AddPhotoSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  cells: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -CELL_PADDING,
  },
  cell: { width: '25%', paddingHorizontal: CELL_PADDING },
  invitation: { paddingHorizontal: SPACING.sm },
});
