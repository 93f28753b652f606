import { yupResolver } from '@hookform/resolvers/yup';
import { Button } from '@mantine/core';
import {
  capitalizeFirstLetter,
  saveProductCallable,
  type Product,
} from '@sorrel/domain';
import { useId, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Navigate } from 'react-router';
import { showSuccessNotification } from '../../helpers/notifications';
import {
  productFormSchema,
  toProductFormValues,
  toProductInput,
  type ProductFormValues,
} from '../../helpers/productForm';
import { useCallable } from '../../hooks/useCallable';
import { ErrorAlert } from '../ErrorAlert';
import { BackButton } from '../layout/BackButton';
import {
  PageBody,
  PageColumns,
  PageFooter,
  PageFrame,
} from '../layout/PageFrame';
import { UnsavedChangesDialog } from '../UnsavedChangesDialog';
import { ProductFields } from './ProductFields';
import { ProductImageCard } from './ProductImageCard';

/** A null product creates a new one. */
export function ProductEditor({
  product,
}: {
  product: Product | null;
}): ReactElement {
  const title = product?.name ?? 'New product';
  const formId = useId();
  const { sendRequest, isPending, errorMessage } = useCallable(
    saveProductCallable,
    title,
  );
  const [imageDataUrl, setImageDataUrl] = useState<string | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm<ProductFormValues>({
    resolver: yupResolver(productFormSchema),
    // Unedited fields follow the live product, so saving does not undo a colleague's change.
    values: toProductFormValues(product),
    resetOptions: { keepDirtyValues: true },
  });
  const isNew = product === null;
  const hasChanges =
    Object.keys(form.formState.dirtyFields).length > 0 || imageDataUrl !== null;

  function saveProduct(values: ProductFormValues): void {
    const imageBase64 = imageDataUrl?.split(',')[1] ?? null;
    sendRequest(
      { ...toProductInput(values), isNew, imageBase64 },
      savedProduct => {
        showSuccessNotification(`${savedProduct.name} saved`);
        setIsSaved(true);
      },
    );
  }

  if (isSaved) {
    return <Navigate to="/products" replace />;
  }
  return (
    <PageFrame
      title={title}
      subtitle={
        product
          ? `${capitalizeFirstLetter(product.kind)} · ${product.sku}`
          : 'Patients see a supplement as soon as you save it'
      }
      leading={<BackButton listPath="/products" />}
    >
      <PageBody>
        <form id={formId} noValidate onSubmit={form.handleSubmit(saveProduct)}>
          <PageColumns
            main={<ProductFields form={form} isNew={isNew} />}
            side={
              <ProductImageCard
                imageId={product?.imageId ?? null}
                dataUrl={imageDataUrl}
                onChange={setImageDataUrl}
              />
            }
          />
        </form>
      </PageBody>
      <PageFooter>
        <ErrorAlert message={errorMessage} />
        <Button
          type="submit"
          form={formId}
          size="md"
          ml="auto"
          loading={isPending}
        >
          Save product
        </Button>
      </PageFooter>
      <UnsavedChangesDialog hasChanges={hasChanges} />
    </PageFrame>
  );
}
