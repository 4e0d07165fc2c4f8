import Big from 'big.js';
import { eq, sql } from 'drizzle-orm';
import type { TFunction } from 'i18next';
import { dayIn, type Day } from '../../../../core/domain/calendar';
import { chunksOf } from '../../../../core/domain/chunks';
import { toQuantity, type Decimal } from '../../../../core/domain/decimal';
import { groupBy } from '../../../../core/domain/groupBy';
import { itemTitle } from '../../../../core/domain/itemTitle';
import { daysWorked } from '../../../../core/domain/payroll';
import type { ReportRow } from '../../../../core/domain/reportColumns';
import type { CompanyContext } from '../../../shared/context';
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
import { datedIn, partByPart, type Scope, type Source } from './source';

const DAYS_TO_A_BATCH = 3;

type Part = (
  context: CompanyContext,
  scope: Scope,
  t: TFunction,
) => Promise<ReportRow[]>;

const labour: Part = async (context, scope, t) => {
  const alike = {
    date: attendance.date,
    party: workers.contractorId,
    trade: workers.trade,
  };
  const crews = await context.tx
    .select({ ...alike, ...tallyColumns })
    .from(attendance)
    .innerJoin(workers, eq(workers.id, attendance.workerId))
    .where(datedIn(context, attendance, scope))
    .groupBy(...Object.values(alike))
    .orderBy(alike.party, alike.trade);
  return crews.map(({ date, party, trade, ...tally }) => {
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
  });
};

const work: Part = async (context, scope) => {
  const { date, partyId, qty, boqItemId } = progressEntries;
  const { code, description, unit } = boqItems;
  const done = await context.tx
    .select({
      date,
      party: partyId,
      code,
      description,
      unit,
      quantity: sql<Decimal>`trim_scale(sum(${qty}))`,
    })
    .from(progressEntries)
    .innerJoin(boqItems, eq(boqItems.id, boqItemId))
    .where(datedIn(context, progressEntries, scope))
    .groupBy(date, partyId, boqItems.companyId, boqItems.id)
    .having(sql`sum(${qty}) <> 0`)
    .orderBy(boqItems.position, boqItems.id, partyId);
  return done.map(row => ({
    date: row.date,
    party: row.party,
    record: 'work',
    description: itemTitle(row),
    quantity: row.quantity,
    unit: row.unit,
  }));
};

const stock: Part = async (context, scope) => {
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
  const moved = await context.tx
    .select({ ...alike, quantity: movementTotals.qty })
    .from(stockTransactions)
    .innerJoin(materials, eq(materials.id, stockTransactions.materialId))
    .where(datedIn(context, stockTransactions, scope, isStanding))
    .groupBy(...Object.values(alike))
    .orderBy(
      sql`${kind} <> 'receive'`,
      kind,
      materials.name,
      vendorId,
      toPartyId,
    );
  return moved.map(row => ({
    date: row.date,
    party: row.vendorId ?? row.toPartyId,
    record: headOf(row),
    description: row.description,
    quantity: row.quantity,
    unit: row.unit,
  }));
};

const notes: Part = async (context, scope, t) =>
  (await readNotes(context, scope)).map(note => ({
    date: dayIn(scope.project.timeZone, note.capturedAt),
    record: 'note',
    description: `${t(`fieldNotes.types.${note.type}`)}: ${note.text}`,
    party: note.partyId,
  }));

async function daysWithRecords(
  context: CompanyContext,
  scope: Scope,
): Promise<Day[]> {
  const dated = [await notes(context, scope, context.t)];
  for (const table of [attendance, progressEntries, stockTransactions]) {
    dated.push(
      await context.tx
        .selectDistinct({ date: table.date })
        .from(table)
        .where(datedIn(context, table, scope)),
    );
  }
  return [...new Set(dated.flat().flatMap(row => row.date ?? []))].sort();
}

export const readDaily: Source = async (context, scope) => ({
  readMore: partByPart(
    chunksOf(await daysWithRecords(context, scope), DAYS_TO_A_BATCH),
    async (later, days) => {
      const period = { from: days[0]!, to: days.at(-1)! };
      const parts: ReportRow[][] = [];
      for (const part of [labour, work, stock, notes]) {
        parts.push(await part(later, { ...scope, ...period }, context.t));
      }
      const rowsOf = groupBy(parts.flat(), row => row.date);
      return days.flatMap(day => rowsOf.get(day) ?? []);
    },
  ),
});
