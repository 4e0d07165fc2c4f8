import { eq, sql } from 'drizzle-orm';
import { Refusal } from '../../../core/domain/refusal';
import type { CompanyContext, MemberContext } from '../../shared/context';
import { givenRows } from '../../shared/database/bulk';
import { amongIds, owned } from '../../shared/database/records';
import { photos } from './tables';

interface RecordWithPhotos {
  id: string;
  photoIds?: readonly string[] | null;
}

/** Only its uploader can attach a photo, and to one record, so nobody gains sight of another's by naming it. */
export async function attachPhotos(
  context: MemberContext,
  recordKind: string,
  records: readonly RecordWithPhotos[],
): Promise<void> {
  const wanted = records.flatMap(record =>
    (record.photoIds ?? []).map(id => ({ id, recordId: record.id })),
  );
  if (wanted.length === 0) {
    return;
  }
  const { rowCount } = await context.tx
    .update(photos)
    .set({ recordKind, recordId: sql`given."recordId"` })
    .from(givenRows({ id: photos.id, recordId: photos.recordId }, wanted))
    .where(
      owned(
        context,
        photos,
        eq(photos.id, sql`given.id`),
        sql`case when ${photos.recordId} is null then ${photos.uploadedBy} = ${context.userId}
            else ${photos.recordId} = given."recordId" and ${photos.recordKind} = ${recordKind} end`,
      ),
    );
  if (rowCount !== wanted.length) {
    throw new Refusal('photoMissing', { field: 'photoIds' });
  }
}

export async function detachPhotos(
  context: CompanyContext,
  ids: readonly string[],
): Promise<void> {
  await context.tx
    .update(photos)
    .set({ recordKind: null, recordId: null })
    .where(owned(context, photos, amongIds(photos.id, ids)));
}
