import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { IconNote } from '../../components/orders/IconNote';
import { AddPhotoSheet } from '../../components/photos/AddPhotoSheet';
import { PHOTO_STORAGE_NOTE } from '../../components/photos/photoTexts';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../constants/layout';
import { usePhotos } from '../../hooks/photos/usePhotos';
import type { ProgressScreenProps } from '../../navigation/routes';

const COLUMN_COUNT = 3;
const CELL_PADDING = 4;

export function PhotosScreen({
  navigation,
}: ProgressScreenProps<'Photos'>): ReactNode {
  const { photos } = usePhotos();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen>
      <ScreenHeader title="Photos">
        <IconButton
          icon="camera-plus-outline"
          accessibilityLabel="Add photo"
          onPress={() => setIsAdding(true)}
        />
      </ScreenHeader>
      <FlatList
        data={photos}
        numColumns={COLUMN_COUNT}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <PhotoThumbnail
              showsYear
              photo={item}
              onPress={() =>
                navigation.navigate('PhotoViewer', { photoId: item.id })
              }
            />
          </View>
        )}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            <IconNote icon="lock-outline" text={PHOTO_STORAGE_NOTE} />
            {photos.length > 1 && (
              <Button
                variant="secondary"
                size="small"
                icon="compare"
                label="Compare side by side"
                onPress={() => navigation.navigate('ComparePhotos')}
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          <Card style={styles.emptyCard}>
            <EmptyState
              illustration="camera"
              title="No photos yet"
              message="Add one whenever you like. Only you can see it."
              action={{
                label: 'Add a photo',
                onPress: () => setIsAdding(true),
              }}
            />
          </Card>
        }
        contentContainerStyle={styles.content}
      />
      <AddPhotoSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.md - CELL_PADDING,
    paddingBottom: SPACING.md,
  },
  header: { paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.sm },
  emptyCard: { margin: CELL_PADDING },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: CELL_PADDING },
});
