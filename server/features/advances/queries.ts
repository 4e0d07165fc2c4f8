import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Advance, advanceApi } from '../../../core/contracts/advances';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { outstandingOf } from '../../../core/domain/advances';
import { toMoney } from '../../../core/domain/money';
import type { MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  eqIfGiven,
  lookUp,
  one,
  owned,
  visibleParty,
} from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { parties } from '../parties';
import { advances } from './tables';

export const withNames = {
  ...getTableColumns(advances),
  partyName: lookUp(parties.name, advances.partyId),
  createdByName: lookUp(users.name, advances.createdBy),
};

const isToWorker = eq(lookUp(parties.type, advances.partyId), 'worker');

export const present = (
  { currency }: MemberContext,
  row: Omit<Advance, 'outstanding'>,
): Advance => ({
  ...row,
  outstanding: toMoney(outstandingOf(row), currency),
});

const visible = (
  context: MemberContext,
  ...conditions: (SQL | undefined)[]
): SQL | undefined =>
  owned(
    context,
    advances,
    visibleParty(context, advances.partyId),
    context.role === 'supervisor' || context.role === 'engineer'
      ? isToWorker
      : undefined,
    ...conditions,
  );

export const readAdvance = async (
  context: MemberContext,
  { id }: { id: string },
): Promise<Advance> =>
  present(
    context,
    await one(
      context.tx
        .select(withNames)
        .from(advances)
        .where(visible(context, eq(advances.id, id))),
    ),
  );

export async function listAdvances(
  context: MemberContext,
  {
    projectId,
    partyId,
    workersOnly,
    ...page
  }: ParsedInputOf<typeof advanceApi.list>,
): Promise<Page<Advance>> {
  const { items, nextCursor } = await readPage(
    context.tx.select(withNames).from(advances),
    {
      where: visible(
        context,
        eqIfGiven(advances.projectId, projectId),
        eqIfGiven(advances.partyId, partyId),
        workersOnly ? isToWorker : undefined,
      ),
      by: { date: advances.date, id: advances.id },
      isDescending: true,
      page,
    },
  );
  return { items: items.map(row => present(context, row)), nextCursor };
}
