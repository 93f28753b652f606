import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import { logFailure } from '../../helpers/logFailure';

/** A failure is only logged, because the OS also clears its temporary directory. */
export function useDiscardTemporaryPhoto(): (temporaryUri: string) => void {
  const { photoStore } = useServices();
  return useCallback(
    temporaryUri => {
      photoStore
        .discardTemporaryPhoto(temporaryUri)
        .catch(error => logFailure('discardTemporaryPhoto', error));
    },
    [photoStore],
  );
}
