import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../../context/SessionContext';
import { PhotoLibrary } from '../../storage/device/PhotoLibrary';

export function usePhotoLibrary(): PhotoLibrary {
  const { keyValueStorage, photoStore, clock } = useServices();
  const userId = useUserId();
  return useMemo(
    () => new PhotoLibrary(keyValueStorage, photoStore, clock, userId),
    [keyValueStorage, photoStore, clock, userId],
  );
}
