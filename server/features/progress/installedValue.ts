import { between, eq, sql } from 'drizzle-orm';
import type { Day } from '../../../core/domain/calendar';
import type { Decimal } from '../../../core/domain/decimal';
import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { progressSums } from './tables';

type Sums = typeof progressSums.$inferSelect;

/** The value installed, by day or by party. With no `from`, since the first entry. */
export const readValueBy = <Key extends 'date' | 'partyId'>(
  context: CompanyContext,
  projectId: string,
  key: Key,
  { from, to }: { from?: Day; to: Day },
): Promise<{ key: Sums[Key]; value: Decimal }[]> =>
  context.tx
    .select({
      key: sql<Sums[Key]>`${progressSums[key]}`,
      value: sql<Decimal>`sum(${progressSums.value})`,
    })
    .from(progressSums)
    .where(
      owned(
        context,
        progressSums,
        eq(progressSums.projectId, projectId),
        between(progressSums.date, from ?? '-infinity', to),
      ),
    )
    .groupBy(progressSums[key]);
