import { sql, type SQL } from 'drizzle-orm';
import type { Statement } from '../../../core/contracts/statements';
import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { ledgerEntries } from './tables';

/** Entries in order, exactly as they were hashed. Plain SQL, since mapping the rows would cost more than hashing them. */
export async function readChain(
  context: CompanyContext,
  condition: SQL | undefined,
  limit: number,
): Promise<Statement['entries']> {
  const { rows } = await context.tx.execute<Statement['entries'][number]>(sql`
    select id, company_id as "companyId", seq, project_id as "projectId", party_id as "partyId",
      kind, purpose, amount, ref_id as "refId", reverses_id as "reversesId",
      to_char(posted_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "postedAt",
      prev_hash as "prevHash", hash
    from ${ledgerEntries} where ${owned(context, ledgerEntries, condition)}
    order by seq limit ${limit}`);
  return rows;
}
