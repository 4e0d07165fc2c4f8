import Big from 'big.js';
import { eq, isNull } from 'drizzle-orm';
import type { PayrollRun } from '../../../core/contracts/payroll';
import { earnedOf, RUN_WORKFLOW } from '../../../core/domain/payroll';
import { Refusal } from '../../../core/domain/refusal';
import { nextState } from '../../../core/domain/workflow';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import {
  amongIds,
  findOwned,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { postWithRecoveries } from '../advances';
import { withdrawAlert } from '../alerts';
import { lockLedger } from '../ledger';
import { lockRoll } from '../pieceWork';
import { findProject, todayOn } from '../projects';
import { figureRun, haveSameFigures, type FiguredLine } from './figureRun';
import { readLines, withLines } from './queries';
import { unrunIn } from './readDues';
import { WORK_TABLES } from './readWork';
import { arrears, payrollLines, payrollRuns, type RunRow } from './tables';

/** Unpaid days are taken too: an edit or a change of terms may yet give them a price. */
async function takeWork(
  context: MemberContext,
  run: RunRow,
  workerIds: string[],
): Promise<void> {
  for (const table of WORK_TABLES) {
    await context.tx
      .update(table)
      .set({ payrollRunId: run.id })
      .where(
        owned(
          context,
          table,
          unrunIn(run)(table),
          amongIds(table.workerId, workerIds),
        ),
      );
  }
}

async function takeArrears(
  context: MemberContext,
  run: RunRow,
  lines: FiguredLine[],
): Promise<void> {
  const workerIds = lines.map(line => line.workerId);
  await context.tx
    .update(arrears)
    .set({ payrollRunId: run.id })
    .where(
      owned(
        context,
        arrears,
        isNull(arrears.payrollRunId),
        amongIds(arrears.workerId, workerIds),
      ),
    );
  await insertMany(
    context,
    arrears,
    lines
      .filter(line => Big(line.carried).lt(0))
      .map(line => ({
        projectId: run.projectId,
        workerId: line.workerId,
        correctsRunId: run.id,
        cause: 'carried' as const,
        amount: line.carried,
        createdAt: context.now,
      })),
  );
}

async function postLines(
  context: MemberContext,
  run: RunRow,
  figured: FiguredLine[],
): Promise<FiguredLine[]> {
  const origin = {
    projectId: run.projectId,
    source: 'payrollRun',
    refId: run.id,
  } as const;
  const posted = await postWithRecoveries(
    context,
    figured.map(line => ({
      ...origin,
      partyId: line.partyId,
      kind: 'payroll',
      amount: earnedOf(line, context.currency),
    })),
    figured.map(({ partyId, plan }) => ({ ...origin, partyId, plan })),
  );
  const entryIds = new Map(
    posted
      .filter(entry => entry.kind === 'payroll')
      .map(entry => [entry.partyId, entry.id]),
  );
  const lines = figured.map(line => ({
    ...line,
    ledgerEntryId: entryIds.get(line.partyId) ?? null,
  }));
  await context.tx
    .delete(payrollLines)
    .where(owned(context, payrollLines, eq(payrollLines.runId, run.id)));
  await insertMany(context, payrollLines, lines);
  return lines;
}

export async function approveRun(
  context: MemberContext,
  id: string,
): Promise<PayrollRun> {
  await lockLedger(context);
  const run = await findOwned(context, payrollRuns, id, 'lock');
  const previewed = await readLines(context, id);
  const state = nextState(
    RUN_WORKFLOW,
    await withLines(context, id, previewed),
    'approve',
    context.role,
  );
  const roll = await lockRoll(context, run.projectId);
  const { lines: figured, summary } = await figureRun(context, run);
  if (!haveSameFigures(previewed, figured)) {
    throw new Refusal('payrollStale');
  }
  if (figured.length === 0) {
    throw new Refusal('payrollEmpty');
  }
  await takeWork(context, run, roll);
  await takeArrears(context, run, figured);
  const lines = await postLines(context, run, figured);
  const today = todayOn(context, await findProject(context, run.projectId));
  await updateOwned(context, payrollRuns, id, {
    ...summary,
    state,
    closedTo: run.to < today ? run.to : today,
    approvedBy: context.userId,
    approvedAt: context.now,
  });
  await withdrawAlert(context, 'payrollToApprove', id);
  return withLines(context, id, lines);
}
