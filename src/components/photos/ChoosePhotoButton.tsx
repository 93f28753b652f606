import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** Opens the photo library, and explains a refusal or failure below itself. */
export function ChoosePhotoButton({
  onPicked,
}: {
  onPicked: (temporaryUri: string) => void;
}): ReactNode {
  const { linkOpener } = useServices();
  const { pickPhoto, isPicking, isDenied, hasFailed } =
    usePhotoPicker(onPicked);
  return (
    <>
      <Button
        variant="secondary"
        icon="image-outline"
        label="Choose from library"
        isLoading={isPicking}
        onPress={pickPhoto}
      />
      {isDenied && (
        <Banner
          tone="warning"
          icon="image-off-outline"
          title="Photo access is off"
          action={{
            label: 'Open Settings',
            onPress: () => linkOpener.openSettings(),
          }}
        />
      )}
      {hasFailed && (
        <Banner
          tone="danger"
          title="We couldn't open that photo"
          message="Try again, or choose another one."
        />
      )}
    </>
  );
}
