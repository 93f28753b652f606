import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { createFakePlatform } from '../../../dev/fakes/fakePlatform';
import { createTestFoodEntry } from '../../../tests/support/testRecords';
import { ServicesProvider } from '../../context/ServicesContext';
import { SyncProvider } from '../../context/SyncContext';
import { useFoodEntries } from './useFoodEntries';
import { useMonthSummaries } from './useMonthSummaries';
import { useProfile } from './useProfile';
import { useRecordStore } from './useRecordStore';
import { useRecordSyncState } from './useRecordSyncState';
import { useSyncStatus } from './useSyncStatus';

const entries = ['2027-02-27', '2027-02-28', '2027-03-01', '2027-03-02'].map(
  date => createTestFoodEntry({ id: date, date }),
);

/** Renders offline, where the Firebase client is never used. */
async function renderSyncHook<T>(useValue: () => T) {
  const services = { ...createFakePlatform(), firebase: {} };
  services.networkMonitor.setOnline(false);
  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesProvider services={services}>
        <SyncProvider userId="alex" email="alex@example.com" displayName="Alex">
          {children}
        </SyncProvider>
      </ServicesProvider>
    );
  }
  const { result } = renderHook(
    () => ({
      value: useValue(),
      store: useRecordStore(),
      profile: useProfile(),
    }),
    { wrapper: Providers },
  );
  await waitFor(() => expect(result.current.profile.isLoading).toBe(false));
  return { store: result.current.store, getValue: () => result.current.value };
}

it('useFoodEntries returns the saved entries in a date range across months', async () => {
  const { store, getValue } = await renderSyncHook(() =>
    useFoodEntries('2027-02-28', '2027-03-01'),
  );

  await act(() => store.saveRecords('foodEntries', entries));

  expect(getValue().records).toEqual([entries[1], entries[2]]);
});

it('useMonthSummaries follows a save', async () => {
  const { store, getValue } = await renderSyncHook(useMonthSummaries);

  await act(() => store.saveRecords('foodEntries', entries));

  expect(getValue().summaries).toMatchObject([
    { entryCount: 2 },
    { entryCount: 2 },
  ]);
});

it('useProfile applies an edit to the defaults before the first pull', async () => {
  const { store, getValue } = await renderSyncHook(useProfile);

  await act(() => store.updateProfile({ weightUnit: 'stone' }));

  expect(getValue()).toMatchObject({
    profile: {
      displayName: 'Alex',
      weightUnit: 'stone',
      targets: { proteinG: 50 },
    },
    hasPulled: false,
  });
});

it('useSyncStatus counts the pending mutations', async () => {
  const { store, getValue } = await renderSyncHook(useSyncStatus);

  await act(() => store.saveRecords('foodEntries', entries));

  expect(getValue()).toMatchObject({ pendingCount: 4, refusedCount: 0 });
});

it('useRecordSyncState reports an unsynced record as pending', async () => {
  const { store, getValue } = await renderSyncHook(() =>
    useRecordSyncState('foodEntries', '2027-03-01'),
  );

  await act(() => store.saveRecords('foodEntries', entries));

  expect(getValue()).toBe('pending');
});
