import type { ReactNode } from 'react';
import { useServices } from '../context/ServicesContext';
import type { CameraAccess } from '../hooks/useCameraAccess';
import { Button } from './Button';
import { CameraPanel } from './CameraPanel';

interface CameraAccessPanelProps {
  status: CameraAccess['status'];
  deniedMessage: string;
  unavailableMessage: string;
  /** The button of the action that needs no camera. */
  children: ReactNode;
}

/** Renders nothing unless the camera is denied or unavailable. */
export function CameraAccessPanel({
  status,
  deniedMessage,
  unavailableMessage,
  children,
}: CameraAccessPanelProps): ReactNode {
  const { linkOpener } = useServices();
  if (status === 'denied') {
    return (
      <CameraPanel
        icon="camera-off-outline"
        tone="warning"
        title="Camera access is off"
        message={deniedMessage}
      >
        <Button
          label="Open Settings"
          onPress={() => linkOpener.openSettings()}
        />
        {children}
      </CameraPanel>
    );
  }
  if (status === 'unavailable') {
    return (
      <CameraPanel
        icon="camera-off-outline"
        tone="neutral"
        title="No camera available"
        message={unavailableMessage}
      >
        {children}
      </CameraPanel>
    );
  }
  return null;
}
