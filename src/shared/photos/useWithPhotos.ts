import { onlineManager } from '@tanstack/react-query';
import { Refusal } from '../../../core/domain/refusal';
import { useService } from '../application/services';
import { PHOTOS } from './photos';

type WithPhotos = <Answer>(
  ids: readonly string[] | null | undefined,
  write: () => Promise<Answer>,
) => Promise<Answer>;

/** For a write that needs the server now: uploads its photos first, and keeps them if it fails. */
export function useWithPhotos(): WithPhotos {
  const photos = useService(PHOTOS);
  return async (ids, write) => {
    if (!onlineManager.isOnline()) {
      throw new Refusal('needsConnection');
    }
    for (const id of ids ?? []) {
      await photos.upload(id);
    }
    const answer = await write();
    await photos.forget(ids ?? []);
    return answer;
  };
}
