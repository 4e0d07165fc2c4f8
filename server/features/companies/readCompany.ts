import { eq } from 'drizzle-orm';
import type { CompanyContext } from '../../shared/context';
import { one } from '../../shared/database/records';
import { companies } from '../../shared/database/tables';

export type CompanyRow = typeof companies.$inferSelect;

/** With `lock`, changes to the company's settings and members take turns. */
export function readCompany(
  { tx, companyId }: CompanyContext,
  lock?: 'lock',
): Promise<CompanyRow> {
  const query = tx.select().from(companies).where(eq(companies.id, companyId));
  return one(lock ? query.for('no key update') : query);
}
