import { ne, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { FIRST_STEPS, type FirstStep } from '../../../core/contracts/dashboard';
import type { MemberContext } from '../../shared/context';
import { one, owned } from '../../shared/database/records';
import { members } from '../../shared/database/tables';
import { boqItems } from '../boq';
import { invites } from '../members';
import { parties } from '../parties';
import { progressEntries } from '../progress';
import { materials } from '../stock';
import { workers } from '../workers';

export async function readFirstSteps(
  context: MemberContext,
): Promise<{ taken: FirstStep[] }> {
  const hasAny = (
    table: PgTable & { companyId: AnyPgColumn },
    condition?: SQL,
  ): SQL<boolean> =>
    sql`exists (select from ${table} where ${owned(context, table, condition)})`;
  const isTaken = await one(
    context.tx
      .select({
        boq: hasAny(boqItems),
        team: sql<boolean>`${hasAny(invites)} or ${hasAny(members, ne(members.id, context.userId))}`,
        parties: hasAny(parties, ne(parties.type, 'worker')),
        materials: hasAny(materials),
        workers: hasAny(workers),
        progress: hasAny(progressEntries),
      })
      .from(sql`(select) as once`),
  );
  return { taken: FIRST_STEPS.filter(step => isTaken[step]) };
}
