import type { Food } from '@sorrel/domain';
import { waitFor } from '@testing-library/react-native';
import { renderFoodHook } from '../../../tests/support/renderFoodHook';
import { createTestFood } from '../../../tests/support/testFoods';
import { useBarcodeLookup } from './useBarcodeLookup';

const BUNDLED_BARCODE = '5010029000016';
const OTHER_BARCODE = '5012345678900';

async function lookUpOffline(barcode: string, ownFoods: Food[] = []) {
  const { result, platform } = await renderFoodHook(useBarcodeLookup, ownFoods);
  platform.networkMonitor.setOnline(false);
  return result.current(barcode);
}

async function startServerLookup() {
  const { result, server, platform } = await renderFoodHook(
    useBarcodeLookup,
    [],
  );
  const lookup = result.current(OTHER_BARCODE);
  await waitFor(() =>
    expect(server.requests).toEqual([{ barcode: OTHER_BARCODE }]),
  );
  return { lookup, server, platform };
}

describe('useBarcodeLookup', () => {
  it('finds a bundled product offline', async () => {
    expect(await lookUpOffline(BUNDLED_BARCODE)).toMatchObject({
      status: 'found',
      food: { name: 'Weetabix' },
    });
  });

  it('prefers a custom food to the bundled product', async () => {
    const food = createTestFood({ id: 'custom-1', barcode: BUNDLED_BARCODE });

    expect(await lookUpOffline(BUNDLED_BARCODE, [food])).toEqual({
      status: 'found',
      food,
    });
  });

  it('reports offline for a product that is not on the phone', async () => {
    expect(await lookUpOffline(OTHER_BARCODE)).toEqual({ status: 'offline' });
  });

  it('returns the food that the server finds', async () => {
    const food = createTestFood({ id: `off-${OTHER_BARCODE}` });
    const { lookup, server } = await startServerLookup();

    server.answerOldestCall({ food });

    expect(await lookup).toEqual({ status: 'found', food });
  });

  it('reports notFound when the server has no food', async () => {
    const { lookup, server } = await startServerLookup();

    server.answerOldestCall({ food: null });

    expect(await lookup).toEqual({ status: 'notFound' });
  });

  it('reports failed after a server error', async () => {
    const { lookup, server } = await startServerLookup();

    server.failOldestCall();

    expect(await lookup).toEqual({ status: 'failed' });
  });

  it('reports offline when the connection drops during the call', async () => {
    const { lookup, server, platform } = await startServerLookup();

    platform.networkMonitor.setOnline(false);
    server.failOldestCall();

    expect(await lookup).toEqual({ status: 'offline' });
  });
});
