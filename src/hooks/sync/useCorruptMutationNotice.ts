import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import * as v from 'valibot';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../../context/SessionContext';
import { logFailure } from '../../helpers/logFailure';
import { createValueStore } from '../../storage/valueStore';
import { useRecordStore } from './useRecordStore';

const DISMISSED_COUNT_VALUE = {
  name: 'dismissedCorruptMutationCount',
  schema: v.number(),
};

interface CorruptMutationNotice {
  isVisible: boolean;
  dismissNotice: () => void;
}

/** Corrupt mutations stay in storage, so the dismissed count is stored too. */
export function useCorruptMutationNotice(): CorruptMutationNotice {
  const { keyValueStorage } = useServices();
  const userId = useUserId();
  const store = useRecordStore();
  const corruptCount = useSyncExternalStore(store.subscribe, () =>
    store.countCorruptMutations(),
  );
  const valueStore = useMemo(
    () => createValueStore(keyValueStorage, userId, DISMISSED_COUNT_VALUE),
    [keyValueStorage, userId],
  );
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (corruptCount > 0) {
      valueStore.readValue().then(
        dismissedCount => setIsVisible(dismissedCount !== corruptCount),
        () => setIsVisible(true),
      );
    }
  }, [corruptCount, valueStore]);

  function dismissNotice(): void {
    setIsVisible(false);
    valueStore
      .writeValue(corruptCount)
      .catch((error: unknown) => logFailure('dismissNotice', error));
  }

  return { isVisible, dismissNotice };
}
