import { getDefaultAmount, type Food } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CameraAccessPanel } from '../../components/CameraAccessPanel';
import { CameraScreenLayout } from '../../components/CameraScreenLayout';
import { IconButton } from '../../components/IconButton';
import { BarcodeEntrySheet } from '../../components/scan/BarcodeEntrySheet';
import { LookupPanel } from '../../components/scan/LookupPanel';
import { Viewfinder } from '../../components/scan/Viewfinder';
import { useServices } from '../../context/ServicesContext';
import { useBarcodeScan } from '../../hooks/scan/useBarcodeScan';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import type { RootScreenProps } from '../../navigation/routes';

export function ScanScreen({
  navigation,
  route,
}: RootScreenProps<'Scan'>): ReactNode {
  const slot = route.params;
  const { CameraView } = useServices();
  const camera = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTypingNumber, setIsTypingNumber] = useState(false);
  const { lookup, handleScannedBarcode, startLookup, resetScan } =
    useBarcodeScan(openPortion);
  const hasCamera = camera.status === 'ready';

  function openPortion(food: Food): void {
    // The lookup can finish after the patient has left the screen.
    if (navigation.isFocused()) {
      navigation.replace('Portion', {
        ...slot,
        food,
        amount: getDefaultAmount(food),
      });
    }
  }

  function openSearch(): void {
    navigation.popTo('AddFood', slot);
  }

  return (
    <CameraScreenLayout
      title="Scan a barcode"
      camera={
        hasCamera && (
          <CameraView
            mode="barcode"
            isActive={camera.isActive && !isTypingNumber}
            isTorchOn={isTorchOn}
            onBarcodeScanned={handleScannedBarcode}
            onUnavailable={camera.markUnavailable}
            style={StyleSheet.absoluteFill}
          />
        )
      }
      headerButton={
        hasCamera && (
          <IconButton
            variant={isTorchOn ? 'filled' : 'overlay'}
            icon="flashlight"
            accessibilityLabel={
              isTorchOn ? 'Turn the torch off' : 'Turn the torch on'
            }
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
    >
      <Viewfinder
        hasCamera={hasCamera}
        onTypeNumber={() => setIsTypingNumber(true)}
      />
      {lookup ? (
        <LookupPanel
          lookup={lookup}
          onSearch={openSearch}
          onCreateFood={() =>
            navigation.replace('CustomFood', {
              ...slot,
              barcode: lookup.barcode,
            })
          }
          onRetry={() => startLookup(lookup.barcode)}
          onScanAgain={resetScan}
        />
      ) : (
        <CameraAccessPanel
          status={camera.status}
          deniedMessage="Allow it in Settings to scan barcodes. No picture is saved or sent."
          unavailableMessage="You can type the barcode's number, or search by name."
        >
          <Button
            variant={camera.status === 'denied' ? 'secondary' : 'primary'}
            icon="magnify"
            label="Search by name"
            onPress={openSearch}
          />
        </CameraAccessPanel>
      )}
      <BarcodeEntrySheet
        isOpen={isTypingNumber}
        onSubmit={startLookup}
        onClose={() => setIsTypingNumber(false)}
      />
    </CameraScreenLayout>
  );
}
