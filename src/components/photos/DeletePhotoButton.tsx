import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useShowToast } from '../../context/ToastContext';
import { usePhotoLibrary } from '../../hooks/photos/usePhotoLibrary';
import { useReloadPhotos } from '../../hooks/photos/usePhotos';
import { Banner } from '../Banner';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { IconButton } from '../IconButton';

export function DeletePhotoButton({ photoId }: { photoId: string }): ReactNode {
  const library = usePhotoLibrary();
  const reloadPhotos = useReloadPhotos();
  const showToast = useShowToast();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const deletion = useMutation({
    mutationFn: () => library.deletePhoto(photoId),
    onSuccess: async () => {
      await reloadPhotos();
      showToast({ message: 'Photo deleted' });
    },
  });
  return (
    <>
      <IconButton
        variant="overlay"
        icon="trash-can-outline"
        accessibilityLabel="Delete photo"
        onPress={() => setIsConfirmationOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirmationOpen}
        icon="trash-can-outline"
        title="Delete this photo?"
        message="Sorrel has no other copy, so this can't be undone."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        isConfirming={deletion.isPending}
        onConfirm={deletion.mutate}
        onCancel={() => setIsConfirmationOpen(false)}
      >
        {deletion.isError && (
          <Banner
            tone="danger"
            title="We couldn't delete it"
            message="Please try again."
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
