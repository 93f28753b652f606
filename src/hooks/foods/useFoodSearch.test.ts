import type { Food } from '@sorrel/domain';
import { act, waitFor } from '@testing-library/react-native';
import { renderFoodHook } from '../../../tests/support/renderFoodHook';
import { createTestFood } from '../../../tests/support/testFoods';
import { useFoodSearch } from './useFoodSearch';

const NO_OWN_FOODS: Food[] = [];
const SERVER_FOOD = createTestFood({ id: 'off-1', name: 'Porridge bar' });

/** Resolves once the local rows show and the server has the request. */
async function renderSearch(query: string) {
  const hook = await renderFoodHook(
    (text: string) => useFoodSearch(text, NO_OWN_FOODS),
    query,
  );
  await waitFor(() => expect(hook.result.current.groups).not.toEqual([]));
  await waitFor(() => expect(hook.server.requests).toHaveLength(1));
  return {
    ...hook,
    listGroupKinds: () => hook.result.current.groups.map(group => group.kind),
    waitForStatus: (status: string) =>
      waitFor(() => expect(hook.result.current.status).toBe(status)),
    waitForRequestCount: (count: number) =>
      waitFor(() => expect(hook.server.requests).toHaveLength(count)),
  };
}

describe('useFoodSearch', () => {
  it('returns local results in the render that changes the query', async () => {
    const { result, rerender } = await renderSearch('porridge');

    rerender('banana');

    expect(result.current.groups[0]?.foods[0]?.name).toBe('Banana');
  });

  it('is idle once the query is cleared', async () => {
    const { result, rerender } = await renderSearch('porridge');

    rerender(' ');

    expect(result.current).toMatchObject({ status: 'idle', groups: [] });
  });

  it('appends server results below unchanged local groups', async () => {
    const { result, server, waitForStatus } = await renderSearch('porridge');
    const localGroups = result.current.groups;

    server.answerOldestCall({ foods: [SERVER_FOOD] });
    await waitForStatus('complete');

    expect(result.current.groups).toEqual([
      ...localGroups,
      { kind: 'more', foods: [SERVER_FOOD] },
    ]);
  });

  it('sends the food without its amount', async () => {
    const { server } = await renderSearch('150g chicken breast');

    expect(server.requests).toEqual([{ query: 'chicken breast' }]);
  });

  it('requests only the latest of the queries typed during a request', async () => {
    const { rerender, server, waitForRequestCount } = await renderSearch('por');

    rerender('porr');
    rerender('porridge');
    server.answerOldestCall({ foods: [] });
    await waitForRequestCount(2);

    expect(server.requests).toEqual([{ query: 'por' }, { query: 'porridge' }]);
  });

  // One request is in flight at a time, so this is the latest that a response can be.
  it('discards a response to "por" that arrives after "porridge" is typed', async () => {
    const { rerender, server, listGroupKinds, waitForRequestCount } =
      await renderSearch('por');

    rerender('porridge');
    server.answerOldestCall({ foods: [SERVER_FOOD] });
    await waitForRequestCount(2);

    expect(listGroupKinds()).toEqual(['generic', 'branded']);
  });

  it('keeps local results offline', async () => {
    const { result, platform, listGroupKinds } = await renderSearch('porridge');

    act(() => platform.networkMonitor.setOnline(false));

    expect(result.current.status).toBe('offline');
    expect(listGroupKinds()).toEqual(['generic', 'branded']);
  });

  it('completes a failed search on retry', async () => {
    const {
      result,
      server,
      listGroupKinds,
      waitForStatus,
      waitForRequestCount,
    } = await renderSearch('porridge');
    server.failOldestCall();
    await waitForStatus('failed');

    result.current.retrySearch();
    await waitForRequestCount(2);
    server.answerOldestCall({ foods: [SERVER_FOOD] });
    await waitForStatus('complete');

    expect(listGroupKinds()).toEqual(['generic', 'branded', 'more']);
  });

  it('repeats a failed search when the connection returns', async () => {
    const { platform, server, waitForStatus, waitForRequestCount } =
      await renderSearch('porridge');
    server.failOldestCall();
    await waitForStatus('failed');

    act(() => platform.networkMonitor.setOnline(false));
    act(() => platform.networkMonitor.setOnline(true));
    await waitForRequestCount(2);

    expect(server.requests[1]).toEqual({ query: 'porridge' });
  });
});

describe('useFoodSearch with a barcode', () => {
  function renderBarcodeSearch(query: string, ownFoods = NO_OWN_FOODS) {
    return renderFoodHook(
      (text: string) => useFoodSearch(text, ownFoods),
      query,
    );
  }

  it('finds a bundled product by a number typed with spaces', async () => {
    const { result } = await renderBarcodeSearch('5 010029 000016');

    await waitFor(() =>
      expect(result.current).toMatchObject({
        amount: null,
        groups: [{ foods: [{ name: 'Weetabix' }] }],
      }),
    );
  });

  it('prefers an own food to the bundled product', async () => {
    const food = createTestFood({ id: 'custom-1', barcode: '5010029000016' });

    const { result } = await renderBarcodeSearch('5010029000016', [food]);

    await waitFor(() =>
      expect(result.current.groups).toEqual([{ kind: 'own', foods: [food] }]),
    );
  });

  it('lists the product that the server finds', async () => {
    const { result, server } = await renderBarcodeSearch('5012345678900');
    await waitFor(() =>
      expect(server.requests).toEqual([{ barcode: '5012345678900' }]),
    );

    server.answerOldestCall({ food: SERVER_FOOD });

    await waitFor(() =>
      expect(result.current.groups).toEqual([
        { kind: 'branded', foods: [SERVER_FOOD] },
      ]),
    );
  });
});
