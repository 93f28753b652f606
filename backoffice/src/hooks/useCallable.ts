import { toCallableError, type CallableDefinition } from '@sorrel/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { describeCallableError } from '../helpers/errorMessages';
import { showErrorNotification } from '../helpers/notifications';
import { callFunction } from '../services/callable.service';
import { QUEUE_COUNTS_QUERY_KEY } from './useQueueCounts';

interface Callable<Request, Response> {
  /** onSuccess also runs when the caller has unmounted. */
  sendRequest: (
    request: Request,
    onSuccess: (response: Response) => void,
  ) => void;
  isPending: boolean;
  errorMessage: string | null;
}

/** recordTitle identifies the record in a failure that arrives after another record has opened. */
export function useCallable<Request, Response>(
  definition: CallableDefinition<Request, Response>,
  recordTitle: string,
): Callable<Request, Response> {
  const { functions } = useServices();
  const queryClient = useQueryClient();
  const isMountedRef = useRef(false);
  const mutation = useMutation({
    mutationFn: (request: Request) =>
      callFunction(functions, definition, request),
    // The default mode would hold a decision made offline and send it on reconnection.
    networkMode: 'always',
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: QUEUE_COUNTS_QUERY_KEY });
    },
  });

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function sendRequest(
    request: Request,
    onSuccess: (response: Response) => void,
  ): void {
    mutation.mutateAsync(request).then(onSuccess, (error: unknown) => {
      // A live update or navigation can unmount the form that would show the error.
      if (!isMountedRef.current) {
        showErrorNotification(
          describeCallableError(toCallableError(error)),
          recordTitle,
        );
      }
    });
  }

  const error = mutation.error && toCallableError(mutation.error);
  return {
    sendRequest,
    isPending: mutation.isPending,
    errorMessage: error && describeCallableError(error),
  };
}
