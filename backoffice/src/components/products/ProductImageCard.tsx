import { Button, FileButton, Stack, Text } from '@mantine/core';
import { MAX_PRODUCT_IMAGE_BYTES, PRODUCT_IMAGE_TYPES } from '@sorrel/domain';
import { useRef, useState, type ReactElement } from 'react';
import { findImageError } from '../../helpers/productForm';
import { ErrorAlert } from '../ErrorAlert';
import { SectionCard } from '../SectionCard';
import { ProductImage } from './ProductImage';

interface ProductImageCardProps {
  imageId: string | null;
  /** The unsaved image. */
  dataUrl: string | null;
  onChange: (dataUrl: string | null) => void;
}

export function ProductImageCard({
  imageId,
  dataUrl,
  onChange,
}: ProductImageCardProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const resetInputRef = useRef<() => void>(null);

  function readImage(file: File): void {
    // The input reports no change when the same path is chosen again.
    resetInputRef.current?.();
    const imageError = findImageError(file);
    setErrorMessage(imageError);
    if (imageError === null) {
      const reader = new FileReader();
      reader.onload = () =>
        onChange(typeof reader.result === 'string' ? reader.result : null);
      reader.onerror = () =>
        setErrorMessage("We couldn't read that file. Choose it again.");
      reader.readAsDataURL(file);
    }
  }

  const undoButton = dataUrl !== null && (
    <Button variant="subtle" size="compact-sm" onClick={() => onChange(null)}>
      Undo
    </Button>
  );
  return (
    <SectionCard title="Image" action={undoButton}>
      <Stack gap="sm" align="center">
        <ProductImage
          imageId={imageId}
          previewUrl={dataUrl}
          size={200}
          alt="Product"
        />
        <FileButton
          resetRef={resetInputRef}
          accept={PRODUCT_IMAGE_TYPES.join()}
          onChange={file => file && readImage(file)}
        >
          {buttonProps => (
            <Button {...buttonProps} variant="light">
              Choose an image
            </Button>
          )}
        </FileButton>
        <Text fz="xs" c="dimmed" ta="center">
          PNG, JPEG or WebP, up to {MAX_PRODUCT_IMAGE_BYTES / 1000} KB. Square
          works best.
        </Text>
        <ErrorAlert message={errorMessage} />
      </Stack>
    </SectionCard>
  );
}
