import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../Button';
import { IconNote } from '../orders/IconNote';
import { Sheet } from '../Sheet';
import { ChoosePhotoButton } from './ChoosePhotoButton';
import { PHOTO_STORAGE_NOTE } from './photoTexts';

interface AddPhotoSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function AddPhotoSheet({
  isOpen,
  onClose,
}: AddPhotoSheetProps): ReactNode {
  const navigation = useNavigation();

  function openCamera(): void {
    onClose();
    navigation.navigate('PhotoCamera');
  }

  function openForm(temporaryUri: string): void {
    onClose();
    navigation.navigate('PhotoForm', { photo: null, temporaryUri });
  }

  return (
    <Sheet isOpen={isOpen} title="Add a photo" onClose={onClose}>
      <IconNote icon="lock-outline" text={PHOTO_STORAGE_NOTE} />
      <Button icon="camera-outline" label="Take a photo" onPress={openCamera} />
      <ChoosePhotoButton onPicked={openForm} />
    </Sheet>
  );
}
