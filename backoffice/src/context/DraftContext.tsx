import { createSafeContext } from '@mantine/core';
import { useSetState, useWindowEvent } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';
import { useStaffMember } from './SessionContext';

type Drafts = Record<string, string>;

const [DraftContext, useDraftContext] = createSafeContext<{
  drafts: Drafts;
  mergeDrafts: (drafts: Drafts) => void;
}>('useDraft requires DraftProvider');

/** Drafts hold health details, so they stay in memory and never reach browser storage. */
export function DraftProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [drafts, mergeDrafts] = useSetState<Drafts>({});

  useWindowEvent('beforeunload', event => {
    if (Object.values(drafts).some(text => text !== '')) {
      event.preventDefault();
    }
  });

  return (
    <DraftContext value={{ drafts, mergeDrafts }}>{children}</DraftContext>
  );
}

/** Text state that survives navigation and an idle sign-out, for its author only. */
export function useDraft(name: string): [string, (text: string) => void] {
  const { drafts, mergeDrafts } = useDraftContext();
  const key = `${useStaffMember().userId}/${name}`;
  return [drafts[key] ?? '', text => mergeDrafts({ [key]: text })];
}
