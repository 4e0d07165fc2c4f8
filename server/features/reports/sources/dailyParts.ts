import Big from 'big.js';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { TFunction } from 'i18next';
import { dayIn } from '../../../../core/domain/calendar';
import { toQuantity, type Decimal } from '../../../../core/domain/decimal';
import { itemTitle } from '../../../../core/domain/itemTitle';
import { daysWorked } from '../../../../core/domain/payroll';
import type { ReportRow } from '../../../../core/domain/reportColumns';
import { storeChange } from '../../../../core/domain/stock';
import type { CompanyContext } from '../../../shared/context';
import { lookUp } from '../../../shared/database/records';
import { attendance, tallyColumns } from '../../attendance';
import { boqItems } from '../../boq';
import { progressEntries } from '../../progress';
import {
  isStanding,
  materials,
  movementTotals,
  stockTransactions,
} from '../../stock';
import { workers } from '../../workers';
import { headOf } from './materials';
import { readNotes } from './quality';
import { datedIn, type Scope } from './source';

interface Part {
  read(
    context: CompanyContext,
    scope: Scope,
    t: TFunction,
  ): Promise<ReportRow[]>;
  count(context: CompanyContext, scope: Scope): Promise<number>;
}

type Order = (AnyPgColumn | SQL)[];

const partOf = <Row>(
  select: (
    context: CompanyContext,
    scope: Scope,
  ) => SQLWrapper & { orderBy(...by: Order): PromiseLike<Row[]> },
  order: Order,
  toRow: (row: Row, t: TFunction) => ReportRow,
): Part => ({
  read: async (context, scope, t) =>
    (await select(context, scope).orderBy(...order)).map(row => toRow(row, t)),
  count: (context, scope) =>
    context.tx.$count(sql`${select(context, scope)} as part`),
});

const labour = partOf(
  (context, scope) => {
    const alike = {
      date: attendance.date,
      party: workers.contractorId,
      trade: workers.trade,
    };
    return context.tx
      .select({ ...alike, ...tallyColumns })
      .from(attendance)
      .innerJoin(workers, eq(workers.id, attendance.workerId))
      .where(datedIn(context, attendance, scope))
      .groupBy(...Object.values(alike));
  },
  [workers.contractorId, workers.trade],
  ({ date, party, trade, ...tally }, t) => {
    const counts = (['present', 'half', 'absent', 'otHours'] as const)
      .filter(key => Big(tally[key]).gt(0))
      .map(key =>
        t(`reports.tallies.${key}`, { figure: toQuantity(String(tally[key])) }),
      );
    return {
      date,
      party,
      record: 'labour',
      description: `${trade ?? t('reports.workers')}: ${counts.join(', ')}`,
      quantity: toQuantity(daysWorked(tally)),
      unit: t('reports.days'),
    };
  },
);

const work = partOf(
  (context, scope) => {
    const { date, partyId, qty, boqItemId } = progressEntries;
    return context.tx
      .select({
        date,
        party: partyId,
        code: lookUp(boqItems.code, boqItemId),
        description: lookUp(boqItems.description, boqItemId),
        unit: lookUp(boqItems.unit, boqItemId),
        quantity: sql<Decimal>`trim_scale(sum(${qty}))`,
      })
      .from(progressEntries)
      .where(datedIn(context, progressEntries, scope))
      .groupBy(date, partyId, boqItemId)
      .having(sql`sum(${qty}) <> 0`);
  },
  [
    lookUp(boqItems.position, progressEntries.boqItemId),
    progressEntries.boqItemId,
    progressEntries.partyId,
  ],
  row => ({
    date: row.date,
    party: row.party,
    record: 'work',
    description: itemTitle(row),
    quantity: row.quantity,
    unit: row.unit,
  }),
);

const stock = partOf(
  (context, scope) => {
    const { date, kind, purpose, qualityGrade, vendorId, toPartyId } =
      stockTransactions;
    const alike = {
      date,
      kind,
      purpose,
      qualityGrade,
      vendorId,
      toPartyId,
      description: materials.name,
      unit: materials.unit,
    };
    return context.tx
      .select({ ...alike, qty: movementTotals.qty })
      .from(stockTransactions)
      .innerJoin(materials, eq(materials.id, stockTransactions.materialId))
      .where(datedIn(context, stockTransactions, scope, isStanding))
      .groupBy(...Object.values(alike));
  },
  [
    sql`${stockTransactions.kind} <> 'receive'`,
    stockTransactions.kind,
    materials.name,
    stockTransactions.vendorId,
    stockTransactions.toPartyId,
  ],
  row => ({
    date: row.date,
    party: row.vendorId ?? row.toPartyId,
    record: headOf(row),
    description: row.description,
    quantity: row.purpose === 'count' ? toQuantity(storeChange(row)) : row.qty,
    unit: row.unit,
  }),
);

export const notes: Part = {
  count: async (context, scope) => (await readNotes(context, scope)).length,
  read: async (context, scope, t) =>
    (await readNotes(context, scope)).map(note => ({
      date: dayIn(scope.project.timeZone, note.capturedAt),
      record: 'note',
      description: `${t(`fieldNotes.types.${note.type}`)}: ${note.text}`,
      party: note.partyId,
    })),
};

export const PARTS = [labour, work, stock, notes];
