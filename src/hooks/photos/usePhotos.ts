import {
  useQuery,
  useQueryClient,
  type QueryStatus,
} from '@tanstack/react-query';
import type { ProgressPhoto } from '../../storage/device/PhotoLibrary';
import { usePhotoLibrary } from './usePhotoLibrary';

const QUERY_KEY = ['progressPhotos'];
const NO_PHOTOS: readonly ProgressPhoto[] = [];

interface PhotosResult {
  /** Newest first. */
  photos: readonly ProgressPhoto[];
  status: QueryStatus;
}

export function usePhotos(): PhotosResult {
  const library = usePhotoLibrary();
  const { data, status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => library.listPhotos(),
    // This is a local read, which must not pause offline.
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
  return { photos: data ?? NO_PHOTOS, status };
}

/** Call the returned function after each change to the PhotoLibrary. */
export function useReloadPhotos(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}
