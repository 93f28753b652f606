import { getLocalDate, getLocalNoonMs } from '@sorrel/domain';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import type { ProgressPhoto } from '../../storage/device/PhotoLibrary';
import { useSingleFlight } from '../useSingleFlight';
import { useStorageWrite } from '../useStorageWrite';
import { useDiscardTemporaryPhoto } from './useDiscardTemporaryPhoto';
import { usePhotoLibrary } from './usePhotoLibrary';
import { useReloadPhotos } from './usePhotos';

/** A saved photo to edit, or a picked or captured file to add. */
export type PhotoFormSource =
  | { photo: ProgressPhoto; temporaryUri: null }
  | { photo: null; temporaryUri: string };

interface PhotoInput {
  date: string;
  note: string;
}

interface PhotoFormState {
  form: UseFormReturn<PhotoInput>;
  previewUri: string;
  isSaved: boolean;
  submitForm: () => Promise<void>;
}

/** Deletes temporaryUri when the form unmounts without saving it. */
export function usePhotoForm({
  photo,
  temporaryUri,
}: PhotoFormSource): PhotoFormState {
  const { clock, haptics } = useServices();
  const library = usePhotoLibrary();
  const reloadPhotos = useReloadPhotos();
  const discardTemporaryPhoto = useDiscardTemporaryPhoto();
  const runStorageWrite = useStorageWrite();
  const runSingleFlight = useSingleFlight();
  const showToast = useShowToast();
  const [isSaved, setIsSaved] = useState(false);
  const unsavedUriRef = useRef(temporaryUri);
  const [initialPhoto] = useState<ProgressPhoto>(
    () =>
      photo ?? { id: generateUuid(), takenAt: clock.getNowMs(), note: null },
  );
  const initialDate = getLocalDate(initialPhoto.takenAt);
  const form = useForm<PhotoInput>({
    defaultValues: { date: initialDate, note: initialPhoto.note ?? '' },
  });

  useEffect(
    () => () => {
      if (unsavedUriRef.current !== null) {
        discardTemporaryPhoto(unsavedUriRef.current);
      }
    },
    [discardTemporaryPhoto],
  );

  async function savePhoto({ date, note }: PhotoInput): Promise<void> {
    const editedPhoto = {
      id: initialPhoto.id,
      takenAt:
        date === initialDate ? initialPhoto.takenAt : getLocalNoonMs(date),
      note: note.trim() || null,
    };
    if (unsavedUriRef.current === null) {
      await library.saveDetails(editedPhoto);
    } else {
      await library.addPhoto(editedPhoto, unsavedUriRef.current);
      unsavedUriRef.current = null;
    }
    await reloadPhotos();
    haptics.playEffect('success');
    showToast({ message: 'Photo saved on this phone' });
    setIsSaved(true);
  }

  const submitForm = form.handleSubmit(input =>
    runStorageWrite(() => savePhoto(input)),
  );

  return {
    form,
    previewUri: temporaryUri ?? library.getPhotoUris(initialPhoto.id).photoUri,
    isSaved,
    submitForm: () => runSingleFlight(submitForm),
  };
}
