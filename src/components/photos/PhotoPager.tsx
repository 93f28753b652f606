import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { usePhotoLibrary } from '../../hooks/photos/usePhotoLibrary';
import type { ProgressPhoto } from '../../storage/device/PhotoLibrary';
import { PhotoImage } from './PhotoImage';
import { describePhoto } from './photoTexts';

interface PhotoPagerProps {
  photos: readonly ProgressPhoto[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Full-size photos, one a page, that fill the free height. */
export function PhotoPager(props: PhotoPagerProps): ReactNode {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  return (
    <View
      style={styles.pager}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {size !== null && size.width > 0 && (
        <PhotoPages key={size.width} size={size} {...props} />
      )}
    </View>
  );
}

function PhotoPages({
  photos,
  index,
  onIndexChange,
  size: { width, height },
}: PhotoPagerProps & { size: LayoutRectangle }): ReactNode {
  const library = usePhotoLibrary();
  const listRef = useRef<FlatList<ProgressPhoto>>(null);
  const [initialIndex] = useState(index);
  const visibleIndexRef = useRef(index);

  // Follows an index change that did not come from a swipe.
  useEffect(() => {
    if (index !== visibleIndexRef.current) {
      visibleIndexRef.current = index;
      listRef.current?.scrollToIndex({ index, animated: false });
    }
  }, [index]);

  function handleScroll(offsetX: number): void {
    const visibleIndex = Math.round(offsetX / width);
    if (visibleIndex !== visibleIndexRef.current) {
      visibleIndexRef.current = visibleIndex;
      onIndexChange(visibleIndex);
    }
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={photos}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_photos, itemIndex) => ({
        index: itemIndex,
        length: width,
        offset: width * itemIndex,
      })}
      onScroll={event => handleScroll(event.nativeEvent.contentOffset.x)}
      renderItem={({ item }) => (
        <PhotoImage
          uri={library.getPhotoUris(item.id).photoUri}
          resizeMode="contain"
          accessibilityLabel={describePhoto(item)}
          style={{ width, height }}
        />
      )}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
