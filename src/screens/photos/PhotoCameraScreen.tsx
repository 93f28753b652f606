import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraAccessPanel } from '../../components/CameraAccessPanel';
import { CameraScreenLayout } from '../../components/CameraScreenLayout';
import { Illustration } from '../../components/illustrations/Illustration';
import { ChoosePhotoButton } from '../../components/photos/ChoosePhotoButton';
import { ShutterControls } from '../../components/photos/ShutterControls';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { useDiscardTemporaryPhoto } from '../../hooks/photos/useDiscardTemporaryPhoto';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import type { RootScreenProps } from '../../navigation/routes';
import type { PhotoCameraHandle } from '../../platform/cameraView';

export function PhotoCameraScreen({
  navigation,
}: RootScreenProps<'PhotoCamera'>): ReactNode {
  const { CameraView } = useServices();
  const camera = useCameraAccess();
  const showToast = useShowToast();
  const discardTemporaryPhoto = useDiscardTemporaryPhoto();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [isFrontCamera, setIsFrontCamera] = useState(true);
  const hasCamera = camera.status === 'ready';

  function openForm(temporaryUri: string): void {
    // A capture can finish after the patient has left the screen.
    if (navigation.isFocused()) {
      navigation.replace('PhotoForm', { photo: null, temporaryUri });
    } else {
      discardTemporaryPhoto(temporaryUri);
    }
  }

  const capture = useMutation({
    mutationFn: async () => {
      if (cameraRef.current !== null) {
        openForm(await cameraRef.current.capturePhoto());
      }
    },
    onError: () =>
      showToast({
        isError: true,
        message: "We couldn't take that photo. Please try again.",
      }),
  });

  return (
    <CameraScreenLayout
      title="Take a photo"
      headerButton={null}
      camera={
        hasCamera && (
          <CameraView
            ref={cameraRef}
            mode="photo"
            position={isFrontCamera ? 'front' : 'back'}
            isActive={camera.isActive}
            onUnavailable={camera.markUnavailable}
            style={StyleSheet.absoluteFill}
          />
        )
      }
    >
      {hasCamera ? (
        <ShutterControls
          canCapture={camera.isActive && !capture.isPending}
          onCapture={capture.mutate}
          onSwitchCamera={() => setIsFrontCamera(!isFrontCamera)}
        />
      ) : (
        <View style={styles.placeholder}>
          {camera.status !== 'pending' && <Illustration name="camera" />}
        </View>
      )}
      <CameraAccessPanel
        status={camera.status}
        deniedMessage="Allow it in Settings to take a photo. Photos never leave this phone."
        unavailableMessage="You can still add a photo from your library."
      >
        <ChoosePhotoButton onPicked={openForm} />
      </CameraAccessPanel>
    </CameraScreenLayout>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
