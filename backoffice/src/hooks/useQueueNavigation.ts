import { useEffect, useRef } from 'react';
import { useLocation, useMatch, useNavigate } from 'react-router';
import { useShortcuts } from './useShortcuts';

interface QueueNavigation {
  selectedId: string | null;
  getItemLink: (id: string) => { to: string; state: unknown };
  openNextItem: () => void;
}

/** Moves between `${basePath}/${id}` URLs and keeps the list's filter, search and page. */
export function useQueueNavigation(
  basePath: string,
  itemIds: string[],
): QueueNavigation {
  const location = useLocation();
  const navigate = useNavigate();
  const selectedId = useMatch(`${basePath}/:id`)?.params.id ?? null;
  const selectedIndex = itemIds.findIndex(id => id === selectedId);
  const state: unknown = location.state;
  const lastListedItemRef = useRef<{ id: string | null; index: number }>(null);

  useEffect(() => {
    if (selectedIndex !== -1) {
      lastListedItemRef.current = { id: selectedId, index: selectedIndex };
    }
  }, [selectedId, selectedIndex]);

  /** A handled item leaves the list while it is open, and its successor takes its index. */
  function getLastListedIndex(): number {
    const lastListedItem = lastListedItemRef.current;
    return lastListedItem?.id === selectedId ? lastListedItem.index : 0;
  }

  function getItemUrl(id: string): string {
    return `${basePath}/${id}${location.search}`;
  }

  function openItemAtIndex(index: number): void {
    const id = itemIds[index];
    if (id !== undefined) {
      void navigate(getItemUrl(id), { state });
    }
  }

  function openNextItem(): void {
    // This runs after a server call, during which the user may have opened another page.
    if (window.location.pathname !== location.pathname) {
      return;
    }
    const nextId =
      itemIds[selectedIndex + 1] ?? itemIds.find(id => id !== selectedId);
    void navigate(
      nextId === undefined ? basePath + location.search : getItemUrl(nextId),
      { state },
    );
  }

  useShortcuts({
    j: () =>
      openItemAtIndex(
        selectedIndex === -1 ? getLastListedIndex() : selectedIndex + 1,
      ),
    k: () => openItemAtIndex(getLastListedIndex() - 1),
  });

  return {
    selectedId,
    getItemLink: id => ({ to: getItemUrl(id), state }),
    openNextItem,
  };
}
