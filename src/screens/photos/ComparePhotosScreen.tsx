import { countDaysBetween, formatCount, getLocalDate } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ComparisonPane } from '../../components/photos/ComparisonPane';
import { PhotoScreenLayout } from '../../components/photos/PhotoScreenLayout';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { Row } from '../../components/Row';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../components/SegmentedControl';
import { SPACING } from '../../constants/layout';
import { usePhotos } from '../../hooks/photos/usePhotos';
import type { ProgressPhoto } from '../../storage/device/PhotoLibrary';

type Side = 'left' | 'right';

const SIDE_OPTIONS: SegmentOption<Side>[] = [
  { value: 'left', label: 'Change left' },
  { value: 'right', label: 'Change right' },
];

function describeInterval(first: ProgressPhoto, second: ProgressPhoto): string {
  const dayCount = Math.abs(
    countDaysBetween(getLocalDate(first.takenAt), getLocalDate(second.takenAt)),
  );
  return dayCount === 0 ? 'Same day' : `${formatCount(dayCount, 'day')} apart`;
}

/** Starts with the oldest photo on the left and the newest on the right. */
export function ComparePhotosScreen(): ReactNode {
  const { photos } = usePhotos();
  const [side, setSide] = useState<Side>('right');
  const [photoIds, setPhotoIds] = useState<Partial<Record<Side, string>>>({});
  const left = photos.find(({ id }) => id === photoIds.left) ?? photos.at(-1);
  const right = photos.find(({ id }) => id === photoIds.right) ?? photos[0];

  if (left === undefined || right === undefined) {
    return <PhotoScreenLayout title="Compare" />;
  }
  return (
    <PhotoScreenLayout title="Compare">
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.comparison}
      >
        <AppText variant="subheading" color="inversePrimary" align="center">
          {describeInterval(left, right)}
        </AppText>
        <Row gap="xs" align="flex-start">
          <ComparisonPane label="Left photo" photo={left} />
          <ComparisonPane label="Right photo" photo={right} />
        </Row>
      </ScrollView>
      <SegmentedControl
        accessibilityLabel="Photo to change"
        options={SIDE_OPTIONS}
        value={side}
        onChange={setSide}
        style={styles.sides}
      />
      <PhotoStrip
        photos={photos}
        selectedPhotoId={side === 'left' ? left.id : right.id}
        onSelect={photoId => setPhotoIds({ ...photoIds, [side]: photoId })}
      />
    </PhotoScreenLayout>
  );
}

const styles = StyleSheet.create({
  comparison: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  sides: { marginHorizontal: SPACING.md },
});
