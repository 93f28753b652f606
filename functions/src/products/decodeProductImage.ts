import { CallableError, MAX_PRODUCT_IMAGE_BYTES } from '@sorrel/domain';
import type { MediaFile } from '../media/mediaStore';

const HEADER_BYTE_COUNT = 12;

/** Each pattern matches the format's file signature, in hexadecimal. */
const IMAGE_FORMATS = [
  { contentType: 'image/png', signature: /^89504e470d0a1a0a/ },
  { contentType: 'image/jpeg', signature: /^ffd8ff/ },
  { contentType: 'image/webp', signature: /^52494646.{8}57454250/ },
];

/** Takes the type from the content, because a file's extension can be wrong. */
export function decodeProductImage(imageBase64: string): MediaFile {
  const bytes = Buffer.from(imageBase64, 'base64');
  if (bytes.length > MAX_PRODUCT_IMAGE_BYTES) {
    throw new CallableError(
      'image_too_large',
      `image must be at most ${MAX_PRODUCT_IMAGE_BYTES} bytes, got ${bytes.length}`,
      'imageBase64',
    );
  }
  const header = bytes.toString('hex', 0, HEADER_BYTE_COUNT);
  const format = IMAGE_FORMATS.find(({ signature }) => signature.test(header));
  if (format === undefined) {
    throw new CallableError(
      'image_type_unsupported',
      'image must be PNG, JPEG or WebP',
      'imageBase64',
    );
  }
  return { contentType: format.contentType, bytes };
}
