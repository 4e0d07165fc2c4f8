import { eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { Page } from '../../../core/contracts/fields';
import type { Indent, indentApi } from '../../../core/contracts/indents';
import type {
  OutputOf,
  ParsedInputOf,
} from '../../../core/contracts/operation';
import type { Decimal } from '../../../core/domain/decimal';
import { groupBy } from '../../../core/domain/groupBy';
import type { CompanyContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  amongIds,
  eqIfGiven,
  lookUp,
  one,
  owned,
  ownedById,
} from '../../shared/database/records';
import { users } from '../../shared/database/tables';
import { parties } from '../parties';
import { materials, stockTransactions } from '../stock';
import { indentFills, indentLines, indents } from './tables';

type Line = Indent['lines'][number] & { id: string };

const withNames = {
  ...getTableColumns(indents),
  requestedByName: lookUp(users.name, indents.requestedBy),
  decidedByName: lookUp(users.name, indents.decidedBy),
};

const receivedQty = sql<Decimal>`(
  select trim_scale(coalesce(sum(${indentFills.qty}), 0)) from ${indentFills} where ${indentFills.lineId} = ${indentLines.id})`;

/** Holds for an indent with a line that is still short of one of the materials. */
export const isShortOf = (materialIds: string[]): SQL => sql`exists (
  select from ${indentLines} where ${indentLines.indentId} = ${indents.id}
    and ${amongIds(indentLines.materialId, materialIds)} and ${receivedQty} < ${indentLines.qty})`;

/** By indent, in the order that they were typed. */
export async function readLines(
  context: CompanyContext,
  ofIndents: { id: string }[],
): Promise<Map<string, Line[]>> {
  const lines = await context.tx
    .select({
      ...getTableColumns(indentLines),
      receivedQty,
      materialName: materials.name,
      unit: materials.unit,
      onHand: materials.onHand,
    })
    .from(indentLines)
    .innerJoin(materials, eq(materials.id, indentLines.materialId))
    .where(
      owned(
        context,
        indentLines,
        amongIds(
          indentLines.indentId,
          ofIndents.map(({ id }) => id),
        ),
      ),
    )
    .orderBy(indentLines.id);
  return groupBy(lines, line => line.indentId);
}

async function withLines(
  context: CompanyContext,
  rows: Omit<Indent, 'lines'>[],
): Promise<Indent[]> {
  const linesOf = await readLines(context, rows);
  return rows.map(row => ({ ...row, lines: linesOf.get(row.id) ?? [] }));
}

export const readIndent = async (
  context: CompanyContext,
  id: string,
): Promise<Indent> =>
  one(
    withLines(
      context,
      await context.tx
        .select(withNames)
        .from(indents)
        .where(ownedById(context, indents, id)),
    ),
  );

export async function listIndents(
  context: CompanyContext,
  {
    projectId,
    state,
    awaitingMaterialId,
    ...page
  }: ParsedInputOf<typeof indentApi.list>,
): Promise<Page<Indent>> {
  const awaiting = awaitingMaterialId
    ? [
        inArray(indents.state, ['draft', 'submitted', 'approved']),
        isShortOf([awaitingMaterialId]),
      ]
    : [];
  const { items, nextCursor } = await readPage(
    context.tx.select(withNames).from(indents),
    {
      where: owned(
        context,
        indents,
        eqIfGiven(indents.projectId, projectId),
        eqIfGiven(indents.state, state),
        ...awaiting,
      ),
      by: { number: indents.number, id: indents.id },
      isDescending: true,
      page,
    },
  );
  return { items: await withLines(context, items), nextCursor };
}

export const readReceipts = (
  context: CompanyContext,
  indentId: string,
): Promise<OutputOf<typeof indentApi.read>['receipts']> =>
  context.tx
    .select({
      receiptId: indentFills.receiptId,
      qty: indentFills.qty,
      materialId: indentLines.materialId,
      date: stockTransactions.date,
      vendorName: lookUp(parties.name, stockTransactions.vendorId),
    })
    .from(indentFills)
    .innerJoin(indentLines, eq(indentLines.id, indentFills.lineId))
    .innerJoin(
      stockTransactions,
      eq(stockTransactions.id, indentFills.receiptId),
    )
    .where(owned(context, indentLines, eq(indentLines.indentId, indentId)))
    .orderBy(stockTransactions.date, stockTransactions.id);
