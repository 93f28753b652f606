import {
  documentIdSchema,
  saveProductCallable,
  STAFF_ROLES,
} from '@sorrel/domain';
import { onRequest } from 'firebase-functions/https';
import type { HttpsFunction } from 'firebase-functions/https';
import { defineStaffEndpoint } from '../core/endpoint';
import type { FunctionModule } from '../core/functionModule';
import type { MediaStore } from '../media/mediaStore';
import { saveProduct } from './saveProduct';

export const productsModule: FunctionModule = {
  endpoints: [
    defineStaffEndpoint(saveProductCallable, STAFF_ROLES, saveProduct),
  ],
  createTriggers: ({ mediaStore }) => ({
    getProductImage: createProductImageFunction(mediaStore),
  }),
};

/** Serves GET /getProductImage?id=… without authentication. */
function createProductImageFunction(mediaStore: MediaStore): HttpsFunction {
  return onRequest(async (request, response) => {
    const { id } = request.query;
    const file = documentIdSchema.isValidSync(id)
      ? await mediaStore.readFile(id)
      : null;
    if (file === null) {
      response.sendStatus(404);
      return;
    }
    response
      .set({
        'Content-Type': file.contentType,
        'Cache-Control': 'public, max-age=31536000, immutable',
        'X-Content-Type-Options': 'nosniff',
      })
      .send(file.bytes);
  });
}
