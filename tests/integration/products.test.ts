import { randomUUID } from 'node:crypto';
import {
  getFunctionsBaseUrl,
  getProductImageUrl,
  saveProductCallable,
} from '@sorrel/domain';
import { EMULATOR_PROJECT_ID } from '../../dev/emulatorProject';
import { readPorts } from '../../dev/nodeEnvironment';
import { getLoopbackUrl } from '../../dev/ports';
import { FirestoreMediaStore } from '../../functions/src/media/FirestoreMediaStore';
import { getProducts } from '../../functions/src/products/productCollection';
import { expectRefusal } from '../support/expectRefusal';
import { listAuditEvents } from '../support/testOrders';
import { createTestServer } from '../support/testServer';
import { createTestStaff } from '../support/testUsers';
import type { TestUser } from '../support/testUsers';

const PNG_BYTES = Buffer.from('89504e470d0a1a0a0000000d', 'hex');
const JPEG_BYTES = Buffer.from('ffd8ffe000104a464946', 'hex');

const testServer = createTestServer();
const { firestore, mediaStore } = testServer.dependencies;
let assistant: TestUser;
let sku: string;

beforeEach(async () => {
  assistant = await createTestStaff('assistant');
  sku = `TEST-${randomUUID().toUpperCase()}`;
});

afterEach(() => getProducts(firestore).doc(sku).delete());

function saveProduct(overrides: object = {}, image: Buffer | null = null) {
  return testServer.call(saveProductCallable, assistant, {
    sku,
    kind: 'supplement',
    name: 'Zinc',
    description: '60 tablets.',
    pricePence: 500,
    inStock: true,
    isNew: true,
    imageBase64: image?.toString('base64') ?? null,
    ...overrides,
  });
}

describe('saveProduct', () => {
  it('stores an edit', async () => {
    await saveProduct();

    await saveProduct({ isNew: false, pricePence: 650, inStock: false });

    expect((await getProducts(firestore).doc(sku).get()).data()).toMatchObject({
      pricePence: 650,
      inStock: false,
    });
  });

  it('logs one event when repeated', async () => {
    await saveProduct({}, PNG_BYTES);
    await saveProduct({}, PNG_BYTES);

    expect(await listAuditEvents('actorId', assistant.uid)).toMatchObject([
      { action: 'product_created' },
    ]);
  });

  it.each([
    ['a new product with an existing sku', { name: 'Iron' }, 'sku_taken'],
    ['a change of kind', { isNew: false, kind: 'treatment' }, 'invalid_input'],
    [
      'an edit of an unknown sku',
      { isNew: false, sku: 'UNKNOWN' },
      'not_found',
    ],
  ] as const)('refuses %s', async (_description, overrides, reason) => {
    await saveProduct();

    await expectRefusal(saveProduct(overrides), reason);
  });

  it('keeps the image when an edit has none', async () => {
    const { imageId } = await saveProduct({}, PNG_BYTES);

    expect(await saveProduct({ isNew: false, name: 'Iron' })).toMatchObject({
      imageId,
    });
  });

  it('removes a replaced image', async () => {
    const { imageId } = await saveProduct({}, PNG_BYTES);

    await saveProduct({ isNew: false }, JPEG_BYTES);

    expect(await mediaStore.readFile(String(imageId))).toBeNull();
  });

  it('refuses a file that is not PNG, JPEG or WebP', async () => {
    await expectRefusal(
      saveProduct({}, Buffer.from('<svg/>')),
      'image_type_unsupported',
    );
  });

  it('refuses an image over 500 KB', async () => {
    await expectRefusal(
      saveProduct({}, Buffer.concat([PNG_BYTES], 500_001)),
      'image_too_large',
    );
  });
});

describe('getProductImage', () => {
  function fetchImage(imageId: string | null) {
    const baseUrl = getFunctionsBaseUrl(
      EMULATOR_PROJECT_ID,
      getLoopbackUrl(readPorts().functions),
    );
    return fetch(getProductImageUrl(baseUrl, String(imageId)));
  }

  it('serves the saved bytes', async () => {
    const response = await fetchImage(
      (await saveProduct({}, JPEG_BYTES)).imageId,
    );

    expect(Buffer.from(await response.arrayBuffer())).toEqual(JPEG_BYTES);
  });

  it('sends the content type and cache headers', async () => {
    const response = await fetchImage('LM-MULTI-90');

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/png',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  it.each(['unknown', 'a/b', ''])('responds 404 to id "%s"', async imageId => {
    expect((await fetchImage(imageId)).status).toBe(404);
  });
});

describe.each([
  ['FirestoreMediaStore', new FirestoreMediaStore(firestore)],
  ['FakeMediaStore', mediaStore],
])('%s', (_name, store) => {
  const file = { contentType: 'image/png', bytes: PNG_BYTES };

  it('returns the file that was put', async () => {
    await store.saveFile(sku, file);

    expect(await store.readFile(sku)).toEqual(file);
  });

  it('returns null after remove', async () => {
    await store.saveFile(sku, file);

    await store.deleteFile(sku);

    expect(await store.readFile(sku)).toBeNull();
  });
});
