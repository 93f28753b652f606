import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { CameraAccess } from '../../hooks/useCameraAccess';
import { Button } from '../Button';
import { ScanPanel } from './ScanPanel';

interface CameraAccessPanelProps {
  status: CameraAccess['status'];
  onSearch: () => void;
}

/** Renders nothing unless the camera is denied or unavailable. */
export function CameraAccessPanel({
  status,
  onSearch,
}: CameraAccessPanelProps): ReactNode {
  const { linkOpener } = useServices();
  if (status === 'denied') {
    return (
      <ScanPanel
        icon="camera-off-outline"
        tone="warning"
        title="Camera access is off"
        message="Allow it in Settings to scan barcodes. No picture is saved or sent."
      >
        <Button
          label="Open Settings"
          onPress={() => linkOpener.openSettings()}
        />
        <Button
          variant="secondary"
          icon="magnify"
          label="Search by name"
          onPress={onSearch}
        />
      </ScanPanel>
    );
  }
  if (status === 'unavailable') {
    return (
      <ScanPanel
        icon="camera-off-outline"
        tone="neutral"
        title="No camera available"
        message="You can type the barcode's number, or search by name."
      >
        <Button icon="magnify" label="Search by name" onPress={onSearch} />
      </ScanPanel>
    );
  }
  return null;
}
