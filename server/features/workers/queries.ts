import { eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { Worker, workerApi } from '../../../core/contracts/workers';
import { dayIn, type Day } from '../../../core/domain/calendar';
import { termsOn, type DatedPayTerms } from '../../../core/domain/wages';
import type { CompanyContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import { eqIfGiven, lookUp, one, owned } from '../../shared/database/records';
import { parties } from '../parties';
import { projects } from '../projects';
import { payFieldsOf } from './checks';
import { payTerms, workers } from './tables';

const ownParty = alias(parties, 'own_party');

const withDetails = {
  ...getTableColumns(workers),
  name: ownParty.name,
  phone: ownParty.phone,
  contractorName: lookUp(parties.name, workers.contractorId),
  timeZone: lookUp(projects.timeZone, workers.projectId),
  terms: sql<DatedPayTerms[]>`(
    select json_agg(json_build_object(
      'startsOn', ${payTerms.startsOn}, 'kind', ${payTerms.kind}, 'rate', ${payTerms.rate}::text, 'paidBy', ${payTerms.paidBy}
    ) order by ${payTerms.startsOn} nulls first)
    from ${payTerms} where ${payTerms.workerId} = ${workers.id})`,
};

export async function listWorkers(
  context: CompanyContext,
  {
    projectId,
    id,
    ...page
  }: ParsedInputOf<typeof workerApi.list> & { id?: string },
): Promise<Page<Worker>> {
  const { items, nextCursor } = await readPage(
    context.tx
      .select(withDetails)
      .from(workers)
      .innerJoin(ownParty, eq(ownParty.id, workers.partyId)),
    {
      where: owned(
        context,
        workers,
        eqIfGiven(workers.projectId, projectId),
        eqIfGiven(workers.id, id),
      ),
      by: { name: ownParty.name, partyId: ownParty.id },
      page,
    },
  );
  const todayIn: Record<string, Day> = {};
  return {
    items: items.map(({ timeZone, ...row }) => ({
      ...row,
      ...payFieldsOf(
        termsOn(
          row.terms,
          (todayIn[timeZone] ??= dayIn(timeZone, context.now)),
        ),
      ),
    })),
    nextCursor,
  };
}

export const readWorker = (
  context: CompanyContext,
  id: string,
): Promise<Worker> =>
  one(listWorkers(context, { id, limit: 1 }).then(page => page.items));
