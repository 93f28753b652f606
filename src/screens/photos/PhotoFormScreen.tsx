import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { FormTextField } from '../../components/FormTextField';
import { IconNote } from '../../components/orders/IconNote';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { PHOTO_STORAGE_NOTE } from '../../components/photos/photoTexts';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { RADII } from '../../constants/layout';
import { usePhotoForm } from '../../hooks/photos/usePhotoForm';
import { useGoBackWhenFinished } from '../../hooks/useGoBackWhenFinished';
import type { RootScreenProps } from '../../navigation/routes';

const NOTE_MAX_LENGTH = 120;
const PREVIEW_HEIGHT_FRACTION = 0.38;

export function PhotoFormScreen({
  route,
}: RootScreenProps<'PhotoForm'>): ReactNode {
  const { form, previewUri, isSaved, submitForm } = usePhotoForm(route.params);
  const {
    control,
    formState: { isDirty, isSubmitting },
  } = form;
  const dateField = useController({ control, name: 'date' }).field;
  const height = useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION;
  const isNew = route.params.photo === null;
  useGoBackWhenFinished(isSaved);

  return (
    <ScrollScreen
      header={<ScreenHeader title={isNew ? 'New photo' : 'Edit photo'} />}
      footer={
        <Button
          label="Save photo"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PhotoImage
        uri={previewUri}
        resizeMode="contain"
        accessibilityLabel="Your photo"
        style={[styles.preview, { height }]}
      />
      <Card>
        <DateField date={dateField.value} onChange={dateField.onChange} />
        <FormTextField
          control={control}
          name="note"
          label="Note (optional)"
          placeholder="How are you feeling?"
          hint={`Up to ${NOTE_MAX_LENGTH} characters`}
          maxLength={NOTE_MAX_LENGTH}
          returnKeyType="done"
        />
      </Card>
      <IconNote icon="lock-outline" text={PHOTO_STORAGE_NOTE} />
      <DiscardChangesGuard hasUnsavedChanges={(isNew || isDirty) && !isSaved} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADII.largeCard },
});
