import { createSafeContext } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStaffMember } from './SessionContext';

const [DraftContext, useDraftMap] = createSafeContext<Map<string, string>>(
  'useDraft requires DraftProvider',
);

/** Drafts hold health details, so they stay in memory and never reach browser storage. */
export function DraftProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [drafts] = useState(() => new Map<string, string>());

  useWindowEvent('beforeunload', event => {
    if (drafts.size > 0) {
      event.preventDefault();
    }
  });

  return <DraftContext value={drafts}>{children}</DraftContext>;
}

/**
 * Text state that survives navigation and an idle sign-out, for its author only.
 * The caller must remount when name changes.
 */
export function useDraft(name: string): [string, (text: string) => void] {
  const drafts = useDraftMap();
  const key = `${useStaffMember().userId}/${name}`;
  const [text, setText] = useState(drafts.get(key) ?? '');

  function updateText(newText: string): void {
    setText(newText);
    if (newText === '') {
      drafts.delete(key);
    } else {
      drafts.set(key, newText);
    }
  }

  return [text, updateText];
}
