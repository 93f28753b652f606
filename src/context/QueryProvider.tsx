import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useIsOnline } from '../hooks/useIsOnline';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      mutations: {
        // By default an offline mutation pauses and runs later, unattended.
        networkMode: 'always',
        // A mutation's variables can hold a password or health answers.
        gcTime: 0,
      },
    },
  });
}

/** Each instance has its own cache, which is cleared when it unmounts. */
export function QueryProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  // Layout effects run before the effects in which children start fetching.
  useLayoutEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useLayoutEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
