import { amongIds, one, owned, ownedById } from '../../shared/database/records';
import type { PhotoStorage } from '../../shared/ports/photoStorage';
import { photoFiles } from './tables';

/** Keeps photos in PostgreSQL, so that one backup holds the records and their evidence. */
export const databasePhotoStorage: PhotoStorage = {
  async write({ tx }, id, files) {
    await tx.insert(photoFiles).values({ id, ...files });
  },
  async read(context, id, size) {
    const { content } = await one(
      context.tx
        .select({ content: photoFiles[size] })
        .from(photoFiles)
        .where(ownedById(context, photoFiles, id)),
    );
    return content;
  },
  async erase(context, ids) {
    await context.tx
      .delete(photoFiles)
      .where(owned(context, photoFiles, amongIds(photoFiles.id, ids)));
  },
};
