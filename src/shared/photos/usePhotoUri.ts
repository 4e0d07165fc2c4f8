import { useQuery } from '@tanstack/react-query';
import { photosApi, type PhotoSize } from '../../../core/contracts/photos';
import type { Loadable } from '../application/loadable';
import { usePorts, useService } from '../application/services';
import { toDataUri } from '../application/toDataUri';
import { toProblem } from '../application/toProblem';
import { useTranslation } from '../application/translation';
import { API } from '../infrastructure/http/api';
import { ownerKey, useUser } from '../infrastructure/session/session';

const KEPT_IN_MEMORY_MS = { thumbnail: 1_800_000, full: 60_000 };

/** The device's own copy if it has one, or else the server's. */
export function usePhotoUri(id: string, size: PhotoSize): Loadable<string> {
  const { t } = useTranslation();
  const { photoStore } = usePorts();
  const api = useService(API);
  const { data, error, isRefetching, refetch } = useQuery({
    queryKey: ['photo', ownerKey(useUser()), id, size],
    async queryFn() {
      const kept = await photoStore.read(id);
      const photo =
        kept ?? (await api.call(photosApi.read, { id, size })).content;
      return 'uri' in photo ? photo.uri : toDataUri(photo);
    },
    // A phone's own file goes when its record has synced.
    staleTime: ({ state }) => (state.data?.startsWith('file:') ? 0 : Infinity),
    gcTime: KEPT_IN_MEMORY_MS[size],
  });
  return {
    data,
    problem: error && toProblem(error, t),
    isRefreshing: isRefetching,
    refresh: () => void refetch(),
  };
}
