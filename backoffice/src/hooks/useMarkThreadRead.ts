import { useDocumentVisibility } from '@mantine/hooks';
import { markThreadReadCallable, type Thread } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { callFunction } from '../services/callable.service';

/** Marks thread as read while its tab is visible. After a failure it stays unread in the inbox. */
export function useMarkThreadRead(thread: Thread | null): void {
  const { functions } = useServices();
  const isVisible = useDocumentVisibility() === 'visible';
  const { mutate: markRead } = useMutation({
    mutationFn: (userId: string) =>
      callFunction(functions, markThreadReadCallable, { userId }),
    networkMode: 'always',
    retry: 2,
  });
  const unreadUserId =
    thread !== null && thread.staffUnreadCount > 0 ? thread.userId : null;

  useEffect(() => {
    if (isVisible && unreadUserId !== null) {
      markRead(unreadUserId);
    }
  }, [isVisible, unreadUserId, thread?.lastMessageId, markRead]);
}
