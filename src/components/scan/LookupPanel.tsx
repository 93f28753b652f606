import type { ReactNode } from 'react';
import type { BarcodeLookupState } from '../../hooks/scan/useBarcodeScan';
import { Button } from '../Button';
import { CameraPanel } from '../CameraPanel';

interface LookupPanelProps {
  lookup: BarcodeLookupState;
  onSearch: () => void;
  onCreateFood: () => void;
  onRetry: () => void;
  onScanAgain: () => void;
}

/** Removes the padding of an EAN-8 code, so that it reads as printed. */
function formatBarcode(barcode: string): string {
  return `Barcode ${barcode.replace(/^00000/, '')}`;
}

export function LookupPanel({
  lookup,
  onSearch,
  onCreateFood,
  onRetry,
  onScanAgain,
}: LookupPanelProps): ReactNode {
  const searchButton = (
    <Button icon="magnify" label="Search by name" onPress={onSearch} />
  );
  const otherButtons = (
    <>
      <Button
        variant="secondary"
        label="Add it from the label"
        onPress={onCreateFood}
      />
      <Button
        variant="text"
        size="small"
        label="Scan again"
        onPress={onScanAgain}
      />
    </>
  );
  switch (lookup.status) {
    case 'loading':
      return (
        <CameraPanel
          icon="barcode-scan"
          tone="primary"
          title="Looking it up…"
          message={formatBarcode(lookup.barcode)}
        >
          <Button
            variant="text"
            size="small"
            label="Cancel"
            onPress={onScanAgain}
          />
        </CameraPanel>
      );
    case 'notFound':
      return (
        <CameraPanel
          icon="barcode-off"
          tone="warning"
          title="Not found — search instead"
          message={formatBarcode(lookup.barcode)}
        >
          {searchButton}
          {otherButtons}
        </CameraPanel>
      );
    case 'offline':
      return (
        <CameraPanel
          icon="cloud-off-outline"
          tone="neutral"
          title="You're offline"
          message="This product isn't on your phone, so we need a connection to look it up."
        >
          {searchButton}
          {otherButtons}
        </CameraPanel>
      );
    case 'failed':
      return (
        <CameraPanel
          icon="alert-outline"
          tone="warning"
          title="We couldn't look that up"
          message={formatBarcode(lookup.barcode)}
        >
          <Button icon="refresh" label="Try again" onPress={onRetry} />
          {otherButtons}
        </CameraPanel>
      );
  }
}
