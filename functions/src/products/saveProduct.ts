import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  CallableError,
  formatPrice,
  TREATMENT_SUPPLY_DAYS,
} from '@sorrel/domain';
import type { Product, ProductInput } from '@sorrel/domain';
import { appendAuditEvent, toStaffActor } from '../core/auditLog';
import type { StaffContext } from '../core/endpoint';
import type { MediaFile } from '../media/mediaStore';
import { decodeProductImage } from './decodeProductImage';
import { getProducts } from './productCollection';

interface SaveProductRequest extends ProductInput {
  isNew: boolean;
  imageBase64: string | null;
}

export async function saveProduct(
  context: StaffContext,
  { isNew, imageBase64, ...input }: SaveProductRequest,
): Promise<Product> {
  const { firestore, mediaStore, staffMember } = context;
  const image =
    imageBase64 === null ? null : prepareImage(input.sku, imageBase64);
  const reference = getProducts(firestore).doc(input.sku);

  const saved = await firestore.runTransaction(async transaction => {
    const currentProduct = (await transaction.get(reference)).data();
    const previousImageId = currentProduct?.imageId ?? null;
    const product: Product = {
      ...input,
      supplyDays: input.kind === 'treatment' ? TREATMENT_SUPPLY_DAYS : null,
      imageId: image?.id ?? previousImageId,
    };
    if (!isDeepStrictEqual(product, currentProduct)) {
      assertProductSavable(product, currentProduct, isNew);
      // saveFile is idempotent, so a retried transaction can repeat it.
      if (image !== null) {
        await mediaStore.saveFile(image.id, image.file);
      }
      transaction.set(reference, product);
      appendAuditEvent(context, transaction, {
        action: isNew ? 'product_created' : 'product_updated',
        actor: toStaffActor(staffMember),
        detail: describeProduct(product),
      });
    }
    return { product, previousImageId };
  });

  if (
    saved.previousImageId !== null &&
    saved.previousImageId !== saved.product.imageId
  ) {
    await mediaStore.deleteFile(saved.previousImageId);
  }
  return saved.product;
}

/** The id covers sku, so removing one product's image never affects another's. */
function prepareImage(
  sku: string,
  imageBase64: string,
): { id: string; file: MediaFile } {
  const file = decodeProductImage(imageBase64);
  const id = createHash('sha256').update(sku).update(file.bytes).digest('hex');
  return { id, file };
}

function assertProductSavable(
  product: Product,
  currentProduct: Product | undefined,
  isNew: boolean,
): void {
  if (isNew && currentProduct !== undefined) {
    throw new CallableError(
      'sku_taken',
      `product ${product.sku} already exists`,
      'sku',
    );
  }
  if (!isNew && currentProduct === undefined) {
    throw new CallableError(
      'not_found',
      `product ${product.sku} does not exist`,
    );
  }
  // Changing a treatment to a supplement would sell it without a check-in.
  if (!isNew && currentProduct?.kind !== product.kind) {
    throw new CallableError(
      'invalid_input',
      "A product's kind can't be changed",
      'kind',
    );
  }
}

function describeProduct({ name, sku, pricePence, inStock }: Product): string {
  const stock = inStock ? 'in stock' : 'out of stock';
  return `${name} (${sku}), ${formatPrice(pricePence)}, ${stock}`;
}
