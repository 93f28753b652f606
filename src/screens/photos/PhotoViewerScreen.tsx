import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { DeletePhotoButton } from '../../components/photos/DeletePhotoButton';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { PhotoScreenLayout } from '../../components/photos/PhotoScreenLayout';
import { formatPhotoDate } from '../../components/photos/photoTexts';
import { Row } from '../../components/Row';
import { SPACING } from '../../constants/layout';
import { usePhotos } from '../../hooks/photos/usePhotos';
import { useGoBackWhenFinished } from '../../hooks/useGoBackWhenFinished';
import type { RootScreenProps } from '../../navigation/routes';

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactNode {
  const { photos } = usePhotos();
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  const isDeleted = photo === undefined;
  useGoBackWhenFinished(isDeleted);

  function selectIndex(nextIndex: number): void {
    setPhotoId(photos[nextIndex]?.id ?? photoId);
  }

  if (isDeleted) {
    return <PhotoScreenLayout title="Photo" />;
  }
  return (
    <PhotoScreenLayout
      title={formatPhotoDate(photo)}
      headerButtons={
        <>
          <IconButton
            variant="overlay"
            icon="pencil-outline"
            accessibilityLabel="Edit date and note"
            onPress={() =>
              navigation.navigate('PhotoForm', { photo, temporaryUri: null })
            }
          />
          <DeletePhotoButton photoId={photo.id} />
        </>
      }
    >
      <PhotoPager photos={photos} index={index} onIndexChange={selectIndex} />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.note}
        contentContainerStyle={styles.inset}
      >
        <AppText color="onInverseSurface" align="center">
          {photo.note}
        </AppText>
      </ScrollView>
      <Row style={styles.inset}>
        <IconButton
          variant="overlay"
          icon="arrow-left"
          accessibilityLabel="Newer photo"
          isDisabled={index === 0}
          onPress={() => selectIndex(index - 1)}
        />
        <AppText
          isFlexible
          variant="caption"
          color="onInverseSurfaceMuted"
          align="center"
        >
          {index + 1} of {photos.length}
        </AppText>
        <IconButton
          variant="overlay"
          icon="arrow-right"
          accessibilityLabel="Older photo"
          isDisabled={index === photos.length - 1}
          onPress={() => selectIndex(index + 1)}
        />
      </Row>
    </PhotoScreenLayout>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the pages from resizing during a swipe.
  note: { flexGrow: 0, height: 72 },
  inset: { paddingHorizontal: SPACING.md },
});
