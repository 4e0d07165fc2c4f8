import { sql, type SQL } from 'drizzle-orm';
import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { inCompany, inTransaction } from '../../shared/database/tenancy';
import type { Job } from '../../shared/jobs';
import { photos } from './tables';

const abandoned = sql`${photos.recordId} is null and ${photos.uploadedAt} < now() - interval '7 days'`;

export async function erasePhotos(
  context: CompanyContext,
  which?: SQL,
): Promise<void> {
  const erased = await context.tx
    .delete(photos)
    .where(owned(context, photos, which))
    .returning({ id: photos.id });
  await context.services.ports.photoStorage.erase(
    context,
    erased.map(photo => photo.id),
  );
}

/** A device keeps its copy until the record is accepted, and so uploads again however long it was away. */
export const clearUnattachedPhotos: Job<unknown> = {
  name: 'clearUnattachedPhotos',
  schedule: '41 20 * * *',
  async run(services) {
    const owners = await inTransaction(services, ({ tx }) =>
      tx
        .selectDistinct({ companyId: photos.companyId })
        .from(photos)
        .where(abandoned),
    );
    for (const { companyId } of owners) {
      await inCompany(services, companyId, context =>
        erasePhotos(context, abandoned),
      );
    }
  },
};
