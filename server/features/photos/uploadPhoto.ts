import { eq } from 'drizzle-orm';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { photosApi } from '../../../core/contracts/photos';
import type { MemberContext } from '../../shared/context';
import { one, owned } from '../../shared/database/records';
import { preparePhoto } from './preparePhoto';
import { photos } from './tables';

/** The first picture under an id stays for good. A repeat only shows that the photo is still wanted. */
export async function uploadPhoto(
  context: MemberContext,
  { id, file }: ParsedInputOf<typeof photosApi.upload>,
): Promise<void> {
  const { tx, userId, now, services } = context;
  const { rowCount } = await tx
    .insert(photos)
    .values({ id, uploadedBy: userId, uploadedAt: now })
    .onConflictDoNothing();
  if (rowCount) {
    await services.ports.photoStorage.write(
      context,
      id,
      await preparePhoto(file),
    );
    return;
  }
  await one(
    tx
      .update(photos)
      .set({ uploadedAt: now })
      .where(
        owned(
          context,
          photos,
          eq(photos.id, id),
          eq(photos.uploadedBy, userId),
        ),
      )
      .returning({ id: photos.id }),
  );
}
