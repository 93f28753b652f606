import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../../context/SessionContext';
import { logFailure } from '../../helpers/logFailure';
import { MESSAGE_DRAFT_VALUE } from '../../storage/messageValues';
import { createValueStore } from '../../storage/valueStore';

interface MessageDraft {
  draft: string;
  setDraft: (draft: string) => void;
}

/** The composer's text, which survives a restart. */
export function useMessageDraft(): MessageDraft {
  const { keyValueStorage } = useServices();
  const userId = useUserId();
  const store = useMemo(
    () => createValueStore(keyValueStorage, userId, MESSAGE_DRAFT_VALUE),
    [keyValueStorage, userId],
  );
  const [storedDraft, setStoredDraft] = useState<string | null>(null);
  const [typedDraft, setTypedDraft] = useState<string | null>(null);

  useEffect(() => {
    store
      .readValue()
      .then(setStoredDraft, error => logFailure('readMessageDraft', error));
  }, [store]);

  function setDraft(draft: string): void {
    setTypedDraft(draft);
    store
      .writeValue(draft)
      .catch(error => logFailure('writeMessageDraft', error));
  }

  return { draft: typedDraft ?? storedDraft ?? '', setDraft };
}
