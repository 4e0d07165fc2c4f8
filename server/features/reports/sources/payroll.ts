import { between, eq, not } from 'drizzle-orm';
import { sum, toQuantity, totalQty } from '../../../../core/domain/decimal';
import { daysWorked } from '../../../../core/domain/payroll';
import type { ReportRow } from '../../../../core/domain/reportColumns';
import type { CompanyContext } from '../../../shared/context';
import { lookUp, owned } from '../../../shared/database/records';
import { parties } from '../../parties';
import { payrollLines, payrollRuns } from '../../payroll';
import { workers } from '../../workers';
import { partByPart, type Source } from './source';

async function readWages(
  context: CompanyContext,
  run: typeof payrollRuns.$inferSelect,
): Promise<ReportRow[]> {
  const lines = await context.tx
    .select({
      line: payrollLines,
      trade: workers.trade,
      gang: workers.contractorId,
    })
    .from(payrollLines)
    .leftJoin(workers, eq(workers.id, payrollLines.workerId))
    .where(
      owned(
        context,
        payrollLines,
        eq(payrollLines.runId, run.id),
        not(payrollLines.isOffset),
      ),
    )
    .orderBy(lookUp(parties.name, payrollLines.partyId), payrollLines.workerId);
  return lines.map(({ line: { working, ...line }, trade, gang }) => ({
    worker: line.partyId,
    trade,
    gang,
    from: run.from,
    to: run.to,
    daysWorked: toQuantity(sum(working.days.map(daysWorked))),
    otHours: toQuantity(sum(working.days.map(days => days.otHours))),
    pieces: totalQty(working.pieces),
    gross: line.gross,
    incentives: line.incentives,
    arrears: line.arrears,
    advanceRecovery: line.advanceRecovery,
    net: line.net,
    payState: line.settledAt ? 'paid' : 'approved',
  }));
}

/** A run belongs to the one period that holds its last day, which only approval sets. */
export const readPayroll: Source = async (context, { project, from, to }) => {
  const runs = await context.tx
    .select()
    .from(payrollRuns)
    .where(
      owned(
        context,
        payrollRuns,
        eq(payrollRuns.projectId, project.id),
        between(payrollRuns.closedTo, from, to),
      ),
    )
    .orderBy(payrollRuns.to, payrollRuns.id);
  return {
    note: context.t('reports.notes.payroll'),
    readMore: partByPart(runs, readWages),
  };
};
