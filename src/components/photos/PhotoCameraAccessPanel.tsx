import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { CameraAccess } from '../../hooks/useCameraAccess';
import { Button } from '../Button';
import { ScanPanel } from '../scan/ScanPanel';
import { ChoosePhotoButton } from './ChoosePhotoButton';

interface PhotoCameraAccessPanelProps {
  status: CameraAccess['status'];
  onPicked: (temporaryUri: string) => void;
}

/** Renders nothing unless the camera is denied or unavailable. */
export function PhotoCameraAccessPanel({
  status,
  onPicked,
}: PhotoCameraAccessPanelProps): ReactNode {
  const { linkOpener } = useServices();
  if (status === 'unavailable') {
    return (
      <ScanPanel
        icon="camera-off-outline"
        tone="neutral"
        title="No camera available"
        message="You can still add a photo from your library."
      >
        <ChoosePhotoButton onPicked={onPicked} />
      </ScanPanel>
    );
  }
  if (status === 'denied') {
    return (
      <ScanPanel
        icon="camera-off-outline"
        tone="warning"
        title="Camera access is off"
        message="Allow it in Settings to take a photo. Photos never leave this phone."
      >
        <Button
          label="Open Settings"
          onPress={() => linkOpener.openSettings()}
        />
        <ChoosePhotoButton onPicked={onPicked} />
      </ScanPanel>
    );
  }
  return null;
}
