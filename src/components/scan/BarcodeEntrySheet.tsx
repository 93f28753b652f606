import { normalizeBarcode } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

interface BarcodeEntrySheetProps {
  isOpen: boolean;
  onSubmit: (barcode: string) => void;
  onClose: () => void;
}

export function BarcodeEntrySheet({
  isOpen,
  onSubmit,
  onClose,
}: BarcodeEntrySheetProps): ReactNode {
  const [text, setText] = useState('');
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  function submitBarcode(): void {
    const barcode = normalizeBarcode(text);
    if (barcode === null) {
      setRejectedText(text);
      return;
    }
    onClose();
    onSubmit(barcode);
  }

  return (
    <Sheet isOpen={isOpen} title="Type the number" onClose={onClose}>
      <TextField
        label="Barcode number"
        hint="All the digits under the bars, usually 8 or 13"
        errorMessage={
          text === rejectedText
            ? "That number doesn't look right. Check each digit under the bars."
            : undefined
        }
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitBarcode}
      />
      <Button label="Look it up" onPress={submitBarcode} />
    </Sheet>
  );
}
